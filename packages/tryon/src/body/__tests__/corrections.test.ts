import { expect, it } from 'vitest';
import { fieldOf } from '../../raster/create.ts';
import { openArmGaps } from '../parse/arm-gaps.ts';
import { shoeClaim } from '../parse/cloth-claims.ts';
import { dropIslands } from '../parse/drop-islands.ts';
import { findLower } from '../parse/find-lower.ts';
import { findGapsByHead } from '../parse/head-gaps.ts';
import { absent } from '../parse/logits.ts';
import { reclaimLostCorners } from '../parse/lost-corners.ts';
import { Material, MATERIALS } from '../parse/material.ts';
import { partArms } from '../parse/part-arms.ts';
import { claimRestingFingers } from '../parse/resting-fingers.ts';
import { settleHem } from '../parse/settle-hem.ts';
import { findSkinLobes, runClothToEdge } from '../parse/skin-lobes.ts';
import { smoothArms } from '../parse/smooth-arms.ts';
import { claimWaistband } from '../parse/waistband.ts';
import { Region } from '../types.ts';
import { at, logitsOf, NAVY, pair, sceneOf, SIZE, SKIN, WALL } from './blocks.ts';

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

it('takes a tan lobe off a clearly outlined arm, and leaves a midriff that the prompts missed', () => {
  const { scene, labels } = sceneOf([
    [45, 60, 12, 80, SKIN, Material.Skin],
    [57, 70, 4, 12, SKIN, Material.Skin],
    [57, 100, 60, 12, SKIN, Material.Skin],
  ]);
  const arm = logitsOf(sceneOf([[45, 60, 12, 80, SKIN, 1]]).labels, 1);
  const none = absent(SIZE);
  const lobes = findSkinLobes(scene, labels, {
    bareArms: { left: arm, right: none },
    bareLegs: none,
    face: none,
  });
  expect([at(lobes, 59, 75), at(lobes, 50, 75), at(lobes, 59, 105)]).toEqual([255, 0, 0]);
});

it('gives a tan jacket the corner that was taken with the hand', () => {
  const tan = [235, 195, 140];
  const { scene, labels } = sceneOf(
    [
      [40, 100, 50, 60, tan, Region.UpperCloth],
      [50, 120, 20, 20, [160, 110, 80], Region.LeftArm],
      [70, 130, 5, 10, tan, Region.LeftArm],
    ],
    { knuckles: pair([60, 130]) },
  );
  runClothToEdge(scene, labels);
  expect([at(labels, 71, 135), at(labels, 69, 135)]).toEqual([Region.UpperCloth, Region.LeftArm]);
});

it('gives a stripe on the trousers to them whole, and leaves the top its hem', () => {
  const red = [200, 30, 40];
  const { scene, labels } = sceneOf([
    [70, 50, 60, 90, NAVY, Material.Upper],
    [70, 140, 60, 90, red, Material.Lower],
    [70, 140, 12, 10, red, Material.Upper],
  ]);
  settleHem(
    scene,
    labels,
    fieldOf(SIZE, (i) => (labels.data[i] === Material.Upper ? 2 : -5)),
  );
  expect([at(labels, 74, 138), at(labels, 74, 143)]).toEqual([Material.Upper, Material.Lower]);
});

it('finds the shade between hair and neck, and leaves a collar that stands on the top', () => {
  const { scene, labels } = sceneOf([
    [80, 5, 40, 32, NAVY, Material.Hair],
    [93, 10, 14, 30, SKIN, Material.Skin],
    [70, 40, 60, 90, NAVY, Material.Upper],
    [88, 24, 5, 10, NAVY, Material.Upper],
    [107, 36, 12, 4, NAVY, Material.Upper],
  ]);
  const gaps = findGapsByHead(scene, labels, absent(SIZE));
  expect([at(gaps, 90, 28), at(gaps, 112, 37)]).toEqual([255, 0]);
});

it.each([
  { top: 'dark', colour: NAVY, expected: Material.Background },
  { top: 'pale', colour: [235, 235, 235], expected: Material.Upper },
])('knows whether a pale slit beside the sleeve of a $top top is wall', ({ colour, expected }) => {
  const { scene, labels } = sceneOf([
    [45, 50, 110, 90, colour, Material.Upper],
    [66, 90, 3, 20, WALL, Material.Upper],
  ]);
  const top = fieldOf(SIZE, (i) => (scene.picture.data[4 * i] === WALL[0] ? -1 : 5));
  openArmGaps(scene, labels, top, sceneOf([]).scene.colours);
  expect(at(labels, 67, 100)).toBe(expected);
});

it('does not give the hands a scrap of waistband that shows above them', () => {
  const { scene, labels } = sceneOf([
    [70, 50, 60, 70, NAVY, Material.Upper],
    [70, 120, 60, 16, SKIN, Material.Skin],
    [96, 120, 8, 8, [10, 10, 10], Material.Lower],
    [70, 136, 60, 90, [10, 10, 10], Material.Lower],
  ]);
  dropIslands(
    scene,
    labels,
    MATERIALS.map((k) => logitsOf(labels, k)),
    absent(SIZE, 0),
  );
  expect(at(labels, 100, 127)).toBe(Material.Upper);
});

it('evens out a wavering line between an arm and the top', () => {
  const teeth = [70, 80, 90].map((y) => [62, y, 2, 3, SKIN, Region.LeftArm]);
  const { scene, labels } = sceneOf([
    [62, 50, 60, 90, NAVY, Region.UpperCloth],
    [42, 50, 20, 90, SKIN, Region.LeftArm],
    ...teeth,
  ]);
  smoothArms(labels, scene.pose, 200);
  expect([at(labels, 61, 81), at(labels, 62, 81)]).toEqual([Region.LeftArm, Region.UpperCloth]);
});

it('gives a hand its fingers where they rest on the other arm', () => {
  const lines = [54, 58, 62, 66].map((x) => [x, 72, 1, 14, [120, 80, 55], Region.LeftArm]);
  const { scene, labels } = sceneOf([[48, 50, 24, 60, SKIN, Region.LeftArm], ...lines], {
    wrist: pair([120, 104], [72, 100, 0.1]),
    knuckles: pair([130, 100], [62, 92]),
  });
  claimRestingFingers(scene, labels);
  expect([at(labels, 60, 74), at(labels, 60, 60), at(labels, 55, 104)]).toEqual([
    Region.RightArm,
    Region.LeftArm,
    Region.LeftArm,
  ]);
});
