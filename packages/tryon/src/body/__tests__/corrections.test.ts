import { expect, it } from 'vitest';
import { eachInBox } from '../../raster/box.ts';
import { fieldOf, newMask, newPicture } from '../../raster/create.ts';
import { toLab } from '../../raster/lab.ts';
import { indexAt } from '../../raster/resample.ts';
import { shoeClaim } from '../parse/cloth-claims.ts';
import { findLower } from '../parse/find-lower.ts';
import { absent } from '../parse/logits.ts';
import { reclaimLostCorners } from '../parse/lost-corners.ts';
import { Material } from '../parse/material.ts';
import { binColours } from '../parse/palette.ts';
import { partArms } from '../parse/part-arms.ts';
import { claimWaistband } from '../parse/waistband.ts';
import { Region } from '../types.ts';

const SIZE = { width: 200, height: 240 };
const [WALL, SKIN, NAVY] = [
  [220, 220, 220],
  [200, 150, 115],
  [30, 40, 90],
];

const joint = ([x, y, visibility = 1]) => ({ x, y, z: 0, visibility });
const pair = (left, right = [SIZE.width - left[0], left[1]]) => ({
  left: joint(left),
  right: joint(right),
});
const STANDING = {
  shoulder: pair([70, 50]),
  elbow: pair([55, 100]),
  wrist: pair([50, 140]),
  knuckles: pair([50, 150]),
  hip: pair([83, 140]),
  knee: pair([83, 260]),
  ankle: pair([83, 340]),
  toe: pair([83, 360]),
};

/** A scene of rectangles on a wall, each as left, top, width, height, colour and label. */
function sceneOf(blocks, joints = {}) {
  const [picture, labels] = [newPicture(SIZE), newMask(SIZE)];
  for (const [left, top, width, height, colour, label] of [[0, 0, 200, 240, WALL, 0], ...blocks]) {
    eachInBox({ left, top, width, height }, SIZE, (_, i) => {
      picture.data.set([...colour, 255], 4 * i);
      labels.data[i] = label;
    });
  }
  const colours = toLab(picture);
  const outline = fieldOf(SIZE, (i) => (labels.data[i] ? 4 : -4));
  const pose = { ...STANDING, ...joints };
  return {
    labels,
    scene: { ...SIZE, picture, colours, bins: binColours(colours), outline, pose, span: 60 },
  };
}

const at = ({ data }, x, y) => data[indexAt(SIZE, { x, y })];
const logitsOf = (labels, label) => fieldOf(SIZE, (i) => (labels.data[i] === label ? 6 : -6));

it.each([
  { patch: 'a white corner', colour: [250, 250, 250], expected: Material.Upper },
  { patch: 'a shadow', colour: [170, 170, 170], expected: Material.Background },
])('knows whether $patch beyond an arm is part of a white top', ({ colour, expected }) => {
  const { scene, labels } = sceneOf([
    [70, 50, 60, 100, [250, 250, 250], Material.Upper],
    [130, 50, 10, 110, SKIN, Material.Skin],
    [140, 125, 8, 20, colour, Material.Background],
  ]);
  reclaimLostCorners(scene, labels);
  expect([at(labels, 144, 135), at(labels, 165, 135)]).toEqual([expected, Material.Background]);
});

it('parts crossed forearms along the crease between them', () => {
  const { scene, labels } = sceneOf(
    [
      [50, 95, 50, 31, SKIN, Region.LeftArm],
      [100, 95, 50, 31, SKIN, Region.RightArm],
      [50, 110, 100, 1, [70, 45, 30], Region.LeftArm],
    ],
    {
      elbow: pair([55, 102], [145, 121]),
      wrist: pair([125, 102], [80, 121, 0.1]),
      knuckles: pair([138, 102], [70, 121, 0.1]),
    },
  );
  partArms(scene, labels);
  expect([at(labels, 120, 100), at(labels, 65, 120)]).toEqual([Region.LeftArm, Region.RightArm]);
});

it("gives a top the border that hangs over the hips, whatever the trousers' prompt says", async () => {
  const peach = [245, 190, 170];
  const { scene, labels } = sceneOf([
    [65, 50, 70, 90, NAVY, Material.Upper],
    [80, 100, 12, 12, peach, Material.Upper],
    [65, 140, 70, 70, peach, Material.Lower],
    [65, 210, 70, 30, [250, 250, 250], Material.Lower],
  ]);
  const segment = async () => logitsOf(labels, Material.Lower);
  const noSkin = fieldOf(SIZE, () => 0);
  const { top, lower } = await findLower(
    { ...scene, segment },
    logitsOf(labels, Material.Upper),
    noSkin,
    [absent(SIZE)],
  );
  expect([top, lower].map((part) => [at(part, 100, 180) > 0, at(part, 100, 230) > 0])).toEqual([
    [true, false],
    [false, true],
  ]);
});

it('gives trousers their waistband and its button, and leaves the hem above', () => {
  const white = [250, 250, 250];
  const { scene, labels } = sceneOf([
    [70, 50, 60, 84, white, Material.Upper],
    [70, 134, 60, 7, NAVY, Material.Upper],
    [98, 136, 4, 4, white, Material.Upper],
    [70, 141, 60, 90, NAVY, Material.Lower],
  ]);
  claimWaistband(scene, labels, absent(SIZE));
  expect([at(labels, 80, 132), at(labels, 80, 136), at(labels, 100, 138)]).toEqual([
    Material.Upper,
    Material.Lower,
    Material.Lower,
  ]);
});

it('stops a boot at the bare shin above it', () => {
  const { scene, labels } = sceneOf(
    [
      [75, 185, 16, 15, SKIN, Material.Skin],
      [75, 200, 16, 35, NAVY, Material.Shoes],
    ],
    { knee: pair([83, 150]), ankle: pair([83, 215]) },
  );
  const likeness = fieldOf(SIZE, (i) => Number(labels.data[i] === Material.Skin));
  const claim = shoeClaim(scene, { shoes: scene.outline, likeness });
  expect([at(claim, 83, 192) > 0, at(claim, 83, 207) > 0]).toEqual([false, true]);
});
