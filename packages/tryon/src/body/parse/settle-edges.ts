import { clamp } from '../../geometry/scalar.ts';
import { newMask } from '../../raster/create.ts';
import { sample } from '../../raster/resample.ts';
import type { Field, Mask, Picture } from '../../raster/types.ts';
import { isArm, Region } from '../types.ts';
import type { Scene } from './scene.ts';

/** In grid cells: how far an edge may move, and how far round it colours are sampled. */
const REACH = 2;
const SAMPLE_REACH = 6;
/** No region's colour counts as more even than this variance, in squared sRGB steps. */
const LEAST_VARIANCE = 30;
/** How strongly the coarse edge holds, and the colours pull against it. */
const EDGE_HOLD = 5;
const COLOUR_PULL = 1.2;
const MOST_PULL = 4.8;
/** A pixel that keeps its label by less than this may still be outvoted by its neighbours. */
const CLOSE_CALL = 4;

/**
 * An arm's prompt has a crisp edge where its logits `swing` this far each way, and then holds too:
 * weakly for the arm, since a rim of old cloth on it shows more than a pixel taken off it.
 */
const PROMPT = { swing: 2.5, for: 0.7, against: 5 };

/** Skin and backdrop stray from their colour close by no more than `least` sRGB steps and so many `spreads`. */
const ODD = { least: 60, spreads: 2.5 };

/** What is known of the edges. Labels, rivals and the arms' logits are on the grid. */
interface Edges {
  scene: Pick<Scene, 'box' | 'picture'>;
  labels: Mask;
  rivals: Uint8Array;
  arms: Field;
  photo: Picture;
  /** The first photo pixel of each column and row of cells, and the end of the last. */
  columns: number[];
  rows: number[];
  settled: Mask;
  /** Pixels that were a close call, each followed by its other label. */
  contested: number[];
}

/** One side of an edge: its mean colour and variance close by. */
interface Shore {
  red: number;
  green: number;
  blue: number;
  variance: number;
}

/** For each cell near an edge, the label across that edge; elsewhere its own. */
function rivalsOf({ width, height, data }: Mask): Uint8Array {
  let rivals = data;
  for (let pass = 0; pass < REACH; pass++) {
    const next = new Uint8Array(rivals);
    for (let y = 0, i = 0; y < height; y++) {
      for (let x = 0; x < width; x++, i++) {
        const own = data[i];
        if (rivals[i] !== own) continue;
        if (x > 0 && rivals[i - 1] !== own) next[i] = rivals[i - 1];
        else if (x < width - 1 && rivals[i + 1] !== own) next[i] = rivals[i + 1];
        else if (y > 0 && rivals[i - width] !== own) next[i] = rivals[i - width];
        else if (y < height - 1 && rivals[i + width] !== own) next[i] = rivals[i + width];
      }
    }
    rivals = next;
  }
  return rivals;
}

function shoreAt(
  { scene: { picture }, labels, rivals }: Edges,
  column: number,
  row: number,
  label: number,
): Shore {
  const { width, height, data } = labels;
  let total = 0;
  let red = 0;
  let green = 0;
  let blue = 0;
  let squares = 0;
  for (let y = row - SAMPLE_REACH; y <= row + SAMPLE_REACH; y += 2) {
    if (y < 0 || y >= height) continue;
    // Every other cell of every other row, staggered.
    for (
      let x = column - SAMPLE_REACH + (2 - ((y - row) & 2));
      x <= column + SAMPLE_REACH;
      x += 4
    ) {
      const i = y * width + x;
      if (x < 0 || x >= width || data[i] !== label) continue;
      // Cells on the edge itself may be mislabelled, and count only where there are no others.
      const weight = rivals[i] === label ? 1 : 0.01;
      const r = picture.data[4 * i];
      const g = picture.data[4 * i + 1];
      const b = picture.data[4 * i + 2];
      total += weight;
      red += weight * r;
      green += weight * g;
      blue += weight * b;
      squares += weight * (r * r + g * g + b * b);
    }
  }
  const share = 1 / (total || 1);
  const spread = squares * share - (red * red + green * green + blue * blue) * share * share;
  const variance = total ? spread + LEAST_VARIANCE : Infinity;
  return { red: red * share, green: green * share, blue: blue * share, variance };
}

function misfit({ data }: Picture, pixel: number, { red, green, blue }: Shore): number {
  const r = data[4 * pixel] - red;
  const g = data[4 * pixel + 1] - green;
  const b = data[4 * pixel + 2] - blue;
  return r * r + g * g + b * b;
}

function isCrisp({ width, height, data }: Field, column: number, row: number): boolean {
  let low = 0;
  let high = 0;
  for (let y = Math.max(0, row - 3); y <= Math.min(height - 1, row + 3); y += 3) {
    for (let x = Math.max(0, column - 3); x <= Math.min(width - 1, column + 3); x += 3) {
      low = Math.min(low, data[y * width + x]);
      high = Math.max(high, data[y * width + x]);
    }
  }
  return Math.min(high, -low) > PROMPT.swing;
}

/** How far the cells round one favour `own` over `rival`, from -1 to 1, and how that changes across it. */
function coarseVote(
  { width, height, data }: Mask,
  column: number,
  row: number,
  own: number,
  rival: number,
) {
  let middle = 0;
  let across = 0;
  let down = 0;
  let total = 0;
  for (let y = -2; y <= 2; y++) {
    for (let x = -2; x <= 2; x++) {
      const label = data[clamp(row + y, 0, height - 1) * width + clamp(column + x, 0, width - 1)];
      if (label !== own && label !== rival) continue;
      const vote = label === own ? 1 : -1;
      const wide = 2.5 - Math.abs(x);
      const tall = 2.5 - Math.abs(y);
      middle += vote * wide * tall;
      across += vote * Math.sign(x) * tall;
      down += vote * Math.sign(y) * wide;
      total += wide * tall;
    }
  }
  return { middle: middle / total, across: across / total, down: down / total };
}

/** Lets its neighbours outvote each contested pixel. `contested` lists pixels, each with its other label. */
function smoothed(labels: Mask, contested: number[]): Mask {
  const { width, data } = labels;
  const result = new Uint8Array(data);
  for (let k = 0; k < contested.length; k += 2) {
    const pixel = contested[k];
    const other = contested[k + 1];
    if (pixel < 2 * width + 2 || pixel >= data.length - 2 * width - 2) continue;
    let votes = 0;
    for (let row = pixel - 2 * width; row <= pixel + 2 * width; row += width) {
      for (let i = row - 2; i <= row + 2; i++)
        votes += data[i] === other ? 1 : data[i] === data[pixel] ? -1 : 0;
    }
    if (votes > 0) result[pixel] = other;
  }
  return { ...labels, data: result };
}

/** The first photo pixel of each of `cells` cells along one side of the box, and the end of the last. */
const cellStarts = (cells: number, pixels: number) =>
  Array.from({ length: cells + 1 }, (_, cell) => Math.ceil((cell * pixels) / cells - 0.5));

/** Face and hair both stay as they are, so the line between them does not matter. */
const isOnHead = (label: number) => label === Region.Face || label === Region.Hair;

const isBesideArm = (label: number) =>
  label === Region.UpperCloth || label === Region.LowerCloth || label === Region.Background;

function isBy(label: number, { width, height, data }: Mask, column: number, row: number): boolean {
  for (let y = Math.max(0, row - REACH); y <= Math.min(height - 1, row + REACH); y++) {
    for (let x = Math.max(0, column - REACH); x <= Math.min(width - 1, column + REACH); x++)
      if (data[y * width + x] === label) return true;
  }
  return false;
}

/** The squared misfit past which a pixel by the top is not this label's but a trim or a print. */
function oddLimit(label: number, { variance }: Shore): number {
  const isEven = isArm(label) || label === Region.TorsoSkin || label === Region.Background;
  return isEven ? ODD.least ** 2 + ODD.spreads ** 2 * variance : Infinity;
}

function settleCell(edges: Edges, column: number, row: number, own: number, rival: number): void {
  const {
    scene: { box },
    labels,
    arms,
    photo,
    columns,
    rows,
    settled,
    contested,
  } = edges;
  const near = shoreAt(edges, column, row, own);
  const far = shoreAt(edges, column, row, rival);
  const gain = COLOUR_PULL / (near.variance + far.variance);
  const vote = coarseVote(labels, column, row, own, rival);
  const armSide = isArm(own) && isBesideArm(rival) ? 1 : isArm(rival) && isBesideArm(own) ? -1 : 0;
  const isPrompted = armSide !== 0 && isCrisp(arms, column, row);
  // It rounds off the thin end of an arm that passes behind a hip.
  const trust = own === Region.LowerCloth || rival === Region.LowerCloth ? 0.5 : 1;
  const mayBeOdd =
    isBy(Region.UpperCloth, labels, column, row) && !isBy(Region.Hair, labels, column, row);
  const nearLimit = oddLimit(own, near);
  const farLimit = oddLimit(rival, far);
  for (let y = rows[row]; y < rows[row + 1]; y++) {
    const down = ((y + 0.5) * labels.height) / box.height - 0.5 - row;
    for (let x = columns[column]; x < columns[column + 1]; x++) {
      const across = ((x + 0.5) * labels.width) / box.width - 0.5 - column;
      const pixel = (box.top + y) * photo.width + box.left + x;
      const offNear = misfit(photo, pixel, near);
      const offFar = misfit(photo, pixel, far);
      const pull = gain * (offFar - offNear);
      let hold = EDGE_HOLD * (vote.middle + vote.across * across + vote.down * down);
      if (isPrompted)
        hold +=
          armSide *
          trust *
          clamp(sample(arms, column + across, row + down), -PROMPT.against, PROMPT.for);
      const isLost = hold + clamp(pull, -MOST_PULL, MOST_PULL) < 0;
      const isOdd =
        (offNear > nearLimit || own === Region.UpperCloth) &&
        (offFar > farLimit || rival === Region.UpperCloth);
      if (mayBeOdd && isOdd) {
        settled.data[pixel] = Region.UpperCloth;
        contested.push(pixel, own === Region.UpperCloth ? rival : own);
        continue;
      }
      if (isLost) settled.data[pixel] = rival;
      if (Math.abs(hold + pull) < CLOSE_CALL || isLost) contested.push(pixel, isLost ? own : rival);
    }
  }
}

/** Gives each pixel of the photo the label of its cell. */
function enlarge({ scene: { box }, labels, columns, rows, settled }: Edges): void {
  const line = new Uint8Array(box.width);
  for (let row = 0; row < labels.height; row++) {
    for (let column = 0, x = 0; column < labels.width; column++) {
      for (; x < columns[column + 1]; x++) line[x] = labels.data[row * labels.width + column];
    }
    for (let y = rows[row]; y < rows[row + 1]; y++)
      settled.data.set(line, (box.top + y) * settled.width + box.left);
  }
}

/** Enlarges labels from the grid to the photo, moving each edge to where the colour changes. `arms` holds the logits of bare arms. */
export function settleEdges(
  scene: Edges['scene'],
  labels: Mask,
  arms: Field,
  photo: Picture,
): Mask {
  const { width, height, data } = labels;
  const rivals = rivalsOf(labels);
  const [columns, rows] = [
    cellStarts(width, scene.box.width),
    cellStarts(height, scene.box.height),
  ];
  const edges = {
    scene,
    labels,
    rivals,
    arms,
    photo,
    columns,
    rows,
    settled: newMask(photo),
    contested: [],
  };
  enlarge(edges);
  for (let row = 0, cell = 0; row < height; row++) {
    for (let column = 0; column < width; column++, cell++) {
      if (rivals[cell] !== data[cell] && !(isOnHead(data[cell]) && isOnHead(rivals[cell])))
        settleCell(edges, column, row, data[cell], rivals[cell]);
    }
  }
  return smoothed(edges.settled, edges.contested);
}
