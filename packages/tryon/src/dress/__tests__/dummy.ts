// A body and a garment painted straight from their measurements, so that no model has to run.
import { ARM_REGION, Layer, Region } from '../../body/types.ts';
import { Panel } from '../../garment/types.ts';
import { add, between, forBothSides, point, SIDES } from '../../geometry/point.ts';
import { nearestOn, resample } from '../../geometry/polyline.ts';
import { interpolate } from '../../geometry/series.ts';
import { newMask, newPicture } from '../../raster/create.ts';
import { indexAt, pointOf } from '../../raster/resample.ts';
import { dress } from '../dress.ts';
import { SIGN } from '../figure/probe.ts';

export const SPAN = 100;
export const COLOURS = {
  ground: [240, 240, 240],
  hair: [60, 40, 25],
  skin: [205, 160, 130],
  top: [70, 90, 170],
  trousers: [50, 50, 60],
  cloth: [0, 160, 80],
  print: [224, 32, 192],
  denim: [20, 190, 230],
  coat: [150, 140, 20],
};

export const colourAt = (picture, p) => {
  const at = 4 * indexAt(picture, p);
  return [...picture.data.subarray(at, at + 3)];
};
export const isCloth = ([r, g, b]) => g > 2 * r + 20 && g > 1.3 * b;
export const isDenim = ([r, g, b]) => g > 2 * r + 20 && b > g;
export const isSkin = ([r, g, b]) => r > g + 15 && g > b + 8 && r > 110;
export const isWornTop = ([r, g, b]) => b > r + 35 && b > g + 25;
export const isCoat = ([r, g, b]) => r > 2 * b + 20 && g > 2 * b + 20;
export const isPrint = ([r, g, b]) => r > 2 * g + 20 && b > 2 * g;

function paint(size, paintAt) {
  const [picture, labels] = [newPicture(size), newMask(size)];
  for (let i = 0; i < labels.data.length; i++) {
    const painted = paintAt(pointOf(size, i));
    labels.data[i] = painted[0];
    for (let k = 0; k < 3; k++) picture.data[4 * i + k] = painted[1][k];
    picture.data[4 * i + 3] = painted[2] ?? 255;
  }
  return { picture, labels };
}

/** `raise` and `bend` are radians: the upper arm from hanging, and the forearm from straight. */
export function dummyBody({
  raise = 0.3,
  bend = 0,
  halfWidth = 46,
  wornSleeve = 0.5,
  height = 560,
  topColourAt = () => COLOURS.top,
} = {}) {
  const joint = (p) => ({ ...p, z: 0, visibility: 1 });
  const pair = (x, y) => forBothSides((side) => joint(point(240 + SIGN[side] * x, y)));
  const reach = (from, angle, length) =>
    forBothSides((side) =>
      joint(
        add(from[side], point(SIGN[side] * Math.sin(angle) * length, Math.cos(angle) * length)),
      ),
    );
  const shoulder = pair(SPAN / 2, 140);
  const elbow = reach(shoulder, raise, 85);
  const wrist = reach(elbow, raise + bend, 75);
  const pose = {
    nose: joint(point(240, 78)),
    eye: pair(10, 68),
    ear: pair(22, 72),
    mouth: pair(8, 90),
    shoulder,
    elbow,
    wrist,
    knuckles: reach(wrist, raise + bend, 22),
    hip: pair(Math.max(28, halfWidth / 2), 290),
    knee: pair(28, 410),
    ankle: pair(28, 525),
    toe: pair(30, 545),
  };

  const size = { width: 480, height };
  const arms = forBothSides((side) =>
    [shoulder, elbow, wrist, pose.knuckles].map((joints) => joints[side]),
  );
  const { picture: photo, labels: regions } = paint(size, (p) => {
    const across = Math.abs(p.x - 240);
    if (Math.hypot(across, 0.8 * (p.y - 74)) < 24) return [Region.Face, COLOURS.skin];
    if (p.x > 260 && p.x < 276 && p.y > 60 && p.y < 170) return [Region.Hair, COLOURS.hair];
    for (const side of SIDES) {
      const { index, distance } = nearestOn(arms[side], p);
      if (distance > 16 - 3 * index) continue;
      return index < wornSleeve
        ? [Region.UpperCloth, COLOURS.top]
        : [ARM_REGION[side], COLOURS.skin];
    }
    if (across < 18 && p.y > 90 && p.y < 122) return [Region.TorsoSkin, COLOURS.skin];
    if (across > halfWidth || p.y < 108 + across / 3) return [Region.Background, COLOURS.ground];
    if (p.y < 280) return [Region.UpperCloth, topColourAt(p)];
    const isLeg = p.y < 525 && (p.y < 315 || across > 5);
    return isLeg ? [Region.LowerCloth, COLOURS.trousers] : [Region.Background, COLOURS.ground];
  });
  return {
    photo,
    pose,
    span: SPAN,
    regions,
    hair: { ...size, data: regions.data.map((region) => (region === Region.Hair ? 255 : 0)) },
    layers: {
      ...size,
      data: regions.data.map((region) => (region === Region.UpperCloth ? Layer.Top : Layer.None)),
    },
    confidence: { ...size, data: regions.data.map(() => 255) },
    skinTone: COLOURS.skin,
    wornSleeve: forBothSides(() => wornSleeve),
    wornHem: forBothSides(() => 2),
  };
}

/** A plain top or dress with sleeves straight out, and a disc on the picture's left of its chest. */
export function dummyGarment({
  kind = 'top',
  sleeve = 'long',
  length = 'hip',
  halfWidth = 60,
  hemY = 230,
  neckDepth = 18,
} = {}) {
  const sleeveLength = { none: 0, short: 60, three_quarter: 140, long: 190 }[sleeve];
  const at = (x, y) => forBothSides((side) => point(300 + SIGN[side] * x, y));
  const [shoulder, armpit, hem] = [at(halfWidth, 32), at(halfWidth, 84), at(halfWidth, hemY)];
  const [cuffTop, cuffBottom] = [32, 84].map((y) => at(halfWidth + sleeveLength, y));
  const line = (from, to) => [from, between(from, to), to];

  const { picture: texture, labels: panels } = paint({ width: 600, height: hemY + 10 }, (p) => {
    const across = Math.abs(p.x - 300);
    const clear = [Panel.None, COLOURS.cloth, 0];
    if (across > halfWidth) {
      const isSleeve = across <= halfWidth + sleeveLength && p.y >= 32 && p.y <= 84;
      return isSleeve ? [p.x < 300 ? Panel.LeftLimb : Panel.RightLimb, COLOURS.cloth] : clear;
    }
    const top =
      across < 24
        ? 20 + neckDepth * (1 - (across / 24) ** 2)
        : 20 + (12 * (across - 24)) / (halfWidth - 24);
    if (p.y < top || p.y > hemY) return clear;
    return [Panel.Body, Math.hypot(p.x - 290, p.y - 95) < 18 ? COLOURS.print : COLOURS.cloth];
  });
  const sleeves = forBothSides((side) => ({
    outer: line(shoulder[side], cuffTop[side]),
    inner: line(armpit[side], cuffBottom[side]),
  }));
  const torso = {
    neck: at(24, 20),
    neckFront: point(300, 20 + neckDepth),
    shoulder,
    seam: forBothSides((side) => line(armpit[side], hem[side])),
  };
  return {
    cut: { kind, sleeve, length },
    texture,
    panels,
    shape: { hangsFrom: 'shoulders', torso, sleeves: sleeveLength ? sleeves : undefined },
  };
}

/** Trousers, or with no inseam a skirt, from one half's lines of [across, down]. */
export function dummyLower({ seam, inseam, length = 'ankle' }) {
  const line = (half, side) =>
    resample(
      half.map(([x, y]) => point(300 + SIGN[side] * x, y + 4)),
      16,
    );
  const reach = (half, y) =>
    interpolate(
      half.map(([, down]) => down + 4),
      half.map(([across]) => across),
      y,
    );
  const crotch = inseam ? inseam[0][1] + 4 : Infinity;
  const hem = seam.at(-1)[1] + 4;
  const { picture: texture, labels: panels } = paint(
    { width: 600, height: hem + 8 },
    ({ x, y }) => {
      const across = Math.abs(x - 300);
      const isCloth =
        y >= 4 &&
        y <= hem &&
        across <= reach(seam, y) &&
        (y < crotch || across >= reach(inseam, y));
      const panel = y < crotch ? Panel.Body : x < 300 ? Panel.LeftLimb : Panel.RightLimb;
      return isCloth ? [panel, COLOURS.denim] : [Panel.None, COLOURS.denim, 0];
    },
  );
  const legs =
    inseam &&
    forBothSides((side) => ({
      outer: line([[reach(seam, crotch), crotch - 4], ...seam.filter(([, y]) => y > crotch)], side),
      inner: line([[0, crotch - 4], ...inseam.slice(1)], side),
    }));
  return {
    cut: { kind: inseam ? 'trousers' : 'skirt', sleeve: 'none', length },
    texture,
    panels,
    shape: { hangsFrom: 'waist', seam: forBothSides((side) => line(seam, side)), legs },
  };
}

export const dummyTrousers = () =>
  dummyLower({
    seam: [
      [97, 0],
      [122, 160],
      [110, 820],
    ],
    inseam: [
      [7, 190],
      [25, 820],
    ],
  });
export const dummyShorts = () =>
  dummyLower({
    seam: [
      [177, 0],
      [247, 380],
    ],
    inseam: [
      [5, 290],
      [27, 380],
    ],
    length: 'thigh',
  });
export const dummySkirt = () =>
  dummyLower({
    seam: [
      [97, 0],
      [257, 650],
    ],
    length: 'calf',
  });

/** Changes the body's pixels for which `change` gives a region, a colour and perhaps a layer. */
export function repainted(body, change) {
  body.regions.data.forEach((region, i) => {
    const [label, colour, layer = Layer.Top] = change(region, pointOf(body.regions, i)) ?? [];
    if (!colour) return;
    body.regions.data[i] = label;
    body.layers.data[i] = label === Region.UpperCloth ? layer : Layer.None;
    body.photo.data.set(colour, 4 * i);
  });
  return body;
}

export const tryOn = (body, garment, wishes) => dress(body, [garment].flat(), wishes).picture;
