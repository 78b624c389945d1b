import { scatter } from '../geometry/noise.ts';
import { type Point, point } from '../geometry/point.ts';
import { clamp } from '../geometry/scalar.ts';
import type { Box } from './box.ts';
import { sampleColour } from './colour.ts';
import { newMask, newPicture } from './create.ts';
import { distanceTo } from './distance.ts';
import { fillUnknown } from './fill.ts';
import type { PixelSet } from './pixel-set.ts';
import type { Picture } from './types.ts';

/** In cells: how far from a hole its patches are looked for. */
const SEARCH = 16;
/** A patch is compared at these offsets each way, in half cells. It is copied two of them far. */
const TAPS = [-3, -2, -1, 0, 1, 2, 3];
/** How much a pixel of the source, of an earlier patch and of the smooth guess counts in a comparison. */
const SAY = { source: 1, patched: 0.5, guessed: 0.12 };
/** The squared error charged where a patch runs off the source. */
const OFF_SOURCE = 700;
/** A patch is lightened or darkened by at most this many levels to fit, and is forgiven this share of that. */
const RELIT = { most: 24, forgiven: 0.6 };
const RANDOM_TRIES = 5;

export interface Patching {
  /** The spacing of patches in pixels. */
  cell: number;
  /** The squared error charged for each cell that a patch is moved, across and down. */
  toll: Point;
}

/** The hole and its surroundings, on a grid of cells. */
interface Site extends Patching {
  picture: Picture;
  hole: Uint8Array;
  source: Uint8Array;
  box: Box;
  /** A smooth blend of the source, a pixel to a cell. */
  guess: Picture;
  /** The summed weights of the patches laid on each pixel of the box. */
  laid: Float32Array;
}

/** What a patch must match: for each tap, its index, say, red, green and blue. */
const wanted = new Float32Array(5 * TAPS.length ** 2);
let wantedLength = 0;
/** The mean error in each channel of the patch compared last. */
const bias = new Float32Array(3);

function readWanted({ picture, hole, source, box, guess, laid, cell }: Site, { x, y }: Point) {
  const { width, data } = picture;
  wantedLength = 0;
  for (const down of TAPS) {
    const row = y + ((down * cell) >> 1) - box.top;
    for (const across of TAPS) {
      const column = x + ((across * cell) >> 1) - box.left;
      if (row < 0 || column < 0 || row >= box.height || column >= box.width) continue;
      const i = (box.top + row) * width + box.left + column;
      if (!hole[i] && !source[i]) continue;
      const isGuessed = hole[i] > 0 && laid[row * box.width + column] === 0;
      const from = isGuessed ? guess.data : data;
      const at = 4 * (isGuessed ? ((row / cell) | 0) * guess.width + ((column / cell) | 0) : i);
      wanted[wantedLength++] = i;
      wanted[wantedLength++] = isGuessed ? SAY.guessed : hole[i] ? SAY.patched : SAY.source;
      for (let k = 0; k < 3; k++) wanted[wantedLength++] = from[at + k];
    }
  }
}

/** Whether the source has a whole patch round a pixel. */
function hasPatchAt({ picture: { width, height }, source, cell }: Site, x: number, y: number) {
  if (x < cell || y < cell || x >= width - cell || y >= height - cell) return false;
  for (let i = (y - cell) * width + x, row = 0; row < 3; row++, i += cell * width)
    if (!source[i - cell] || !source[i] || !source[i + cell]) return false;
  return true;
}

function errorOf({ picture: { width, data }, source, cell, toll }: Site, dx: number, dy: number) {
  const shift = dy * width + dx;
  let [squares, total, matched, red, green, blue] = [0, 1e-6, 1e-6, 0, 0, 0];
  for (let n = 0; n < wantedLength; n += 5) {
    const i = wanted[n] + shift;
    const say = wanted[n + 1];
    total += say;
    if (!source[i]) {
      squares += say * OFF_SOURCE;
      continue;
    }
    const r = wanted[n + 2] - data[4 * i];
    const g = wanted[n + 3] - data[4 * i + 1];
    const b = wanted[n + 4] - data[4 * i + 2];
    squares += say * (r * r + g * g + b * b);
    matched += say;
    red += say * r;
    green += say * g;
    blue += say * b;
  }
  bias[0] = clamp(red / matched, -RELIT.most, RELIT.most);
  bias[1] = clamp(green / matched, -RELIT.most, RELIT.most);
  bias[2] = clamp(blue / matched, -RELIT.most, RELIT.most);
  const forgiven = RELIT.forgiven * matched * (bias[0] ** 2 + bias[1] ** 2 + bias[2] ** 2);
  return (squares - forgiven) / total + (toll.x * Math.abs(dx) + toll.y * Math.abs(dy)) / cell;
}

/** The best move from a place to a patch of the source: its neighbours' moves, the nearest patches each way, and a few more. */
function findPatch(site: Site, at: Point, moves: Point[]): Point | undefined {
  const { cell } = site;
  let best: Point | undefined;
  let least = Infinity;
  const consider = (dx: number, dy: number) => {
    if ((best?.x === dx && best.y === dy) || !hasPatchAt(site, at.x + dx, at.y + dy)) return false;
    const error = errorOf(site, dx, dy);
    if (error < least) [best, least] = [point(dx, dy), error];
    return true;
  };
  for (const { x, y } of moves) consider(x, y);
  for (let way = 0; way < 4; way++) {
    const stride = way & 1 ? cell : -cell;
    for (let n = 1, found = 0; n < 2 * SEARCH && found < 3; n += 1 + 2 * found)
      if (way < 2 ? consider(n * stride, 0) : consider(0, n * stride)) found++;
  }
  for (let n = 0; n < RANDOM_TRIES; n++) {
    const [dx, dy] = [scatter(at.x + n, at.y), scatter(at.y + n, -at.x)];
    consider((dx * SEARCH * cell) | 0, (dy * SEARCH * cell) | 0);
  }
  for (let step = cell >> 1; best && step > 0; step >>= 2) {
    const { x, y }: Point = best;
    for (const way of [-step, step]) {
      consider(x + way, y);
      consider(x, y + way);
    }
  }
  return best;
}

/** Blends a patch, or with no move the smooth guess, into the hole round a place. */
function layPatch(site: Site, at: Point, move: Point | undefined): void {
  const { picture, hole, source, box, guess, laid, cell } = site;
  const { width, data } = picture;
  const shift = move ? move.y * width + move.x : 0;
  if (move) errorOf(site, move.x, move.y);
  const [left, right] = [
    Math.max(box.left, at.x - cell + 1),
    Math.min(box.left + box.width, at.x + cell),
  ];
  for (
    let y = Math.max(box.top, at.y - cell + 1);
    y < Math.min(box.top + box.height, at.y + cell);
    y++
  ) {
    const upright = cell - Math.abs(y - at.y);
    const inBox = (y - box.top) * box.width - box.left;
    for (let x = left, i = y * width + x; x < right; x++, i++) {
      if (!hole[i]) continue;
      const isCopied = move !== undefined && source[i + shift] > 0;
      // Squared weights keep each patch's grain, where an even blend would blur it.
      const weight = isCopied ? (upright * (cell - Math.abs(x - at.x))) ** 2 : 0.1;
      const share = weight / (laid[inBox + x] += weight);
      const smooth = isCopied
        ? undefined
        : sampleColour(guess, (x - box.left) / cell, (y - box.top) / cell);
      for (let k = 0; k < 3; k++) {
        const level = smooth ? smooth[k] : clamp(data[4 * (i + shift) + k] + bias[k], 0, 255);
        data[4 * i + k] += (level - data[4 * i + k]) * share + 0.5;
      }
    }
  }
}

/**
 * Fills a hole in place with patches of the picture's `source` part, from its rim inwards, each
 * chosen to match what lies round it. Lines run on, and leaves, bricks or weave keep their grain.
 */
export function inpaint(
  picture: Picture,
  hole: PixelSet,
  sourceSet: PixelSet,
  patching: Patching,
): void {
  const { cell } = patching;
  const box = hole.bounds(SEARCH * cell);
  if (!box) return;
  const source = sourceSet.toMask();
  const grid = { width: Math.ceil(box.width / cell) + 1, height: Math.ceil(box.height / cell) + 1 };
  const placeOf = (n: number) =>
    point(box.left + (n % grid.width) * cell, box.top + Math.floor(n / grid.width) * cell);
  const [colours, known, touched] = [newPicture(grid), newMask(grid), newMask(grid)];
  for (let n = 0; n < known.data.length; n++) {
    const { x, y } = placeOf(n);
    const i = Math.min(y, picture.height - 1) * picture.width + Math.min(x, picture.width - 1);
    known.data[n] = source.data[i];
    for (let k = 0; k < 3; k++) colours.data[4 * n + k] = picture.data[4 * i + k];
  }
  for (const { y, from, to } of hole.runs()) {
    const [first, last] = [
      Math.floor((from - box.left) / cell),
      Math.ceil((to - 1 - box.left) / cell),
    ];
    for (const row of [Math.floor((y - box.top) / cell), Math.ceil((y - box.top) / cell)])
      touched.data.fill(255, row * grid.width + first, row * grid.width + last + 1);
  }
  const site: Site = {
    ...patching,
    picture,
    hole: hole.toMask().data,
    source: source.data,
    box,
    guess: fillUnknown(colours, known),
    laid: new Float32Array(box.width * box.height),
  };

  const { data: depths } = distanceTo(known);
  const order: number[] = [];
  touched.data.forEach((isTouched, n) => isTouched && order.push(n));
  order.sort((a, b) => depths[a] - depths[b]);
  const moves = new Map<number, Point | undefined>();
  const around = [-1, 1, -grid.width, grid.width, -grid.width - 1, -grid.width + 1];
  for (const n of order) {
    const at = placeOf(n);
    readWanted(site, at);
    moves.set(
      n,
      findPatch(
        site,
        at,
        around.flatMap((step) => moves.get(n + step) ?? []),
      ),
    );
    layPatch(site, at, moves.get(n));
  }
}
