import { expect, it } from 'vitest';
import { fieldOf, newMask, newPicture } from '../../raster/create.ts';
import { rgbToLab, toLab } from '../../raster/lab.ts';
import { dropSpecks } from '../parse/drop-specks.ts';
import { keepBracelets } from '../parse/keep-bracelets.ts';
import { absent } from '../parse/logits.ts';
import { openGapsBesideArms } from '../parse/open-gaps.ts';
import { settleEdges } from '../parse/settle-edges.ts';
import { skinLikeness } from '../parse/skin-likeness.ts';
import { Region } from '../types.ts';

/** A square in which colour and label depend on the column alone. */
function columns(side, at) {
  const size = { width: side, height: side };
  const [picture, labels] = [newPicture(size), newMask(size)];
  for (let i = 0; i < labels.data.length; i++) {
    const [label, colour] = at(i % side);
    labels.data[i] = label;
    picture.data.set([...colour, 255], 4 * i);
  }
  return { picture, labels };
}

it.each([[[236, 196, 170]], [[190, 135, 100]], [[110, 68, 46]]])(
  'knows the skin %j in shade, and tells it from grey and blue',
  (skin) => {
    const colours = [skin.map((value) => 0.75 * value), [150, 150, 150], [70, 90, 160]];
    const { picture } = columns(3, (x) => [0, colours[x]]);
    const [shade, grey, blue] = skinLikeness(toLab(picture), rgbToLab(skin)).data;
    expect(shade).toBeGreaterThan(0.8);
    expect(Math.max(grey, blue)).toBeLessThan(0.05);
  },
);

it('knows pale skin that a cool light has turned almost grey', () => {
  const { picture } = columns(2, (x) => [0, x ? [70, 90, 160] : [172, 170, 172]]);
  const [arm, blue] = skinLikeness(toLab(picture), rgbToLab([192, 186, 186])).data;
  expect(arm).toBeGreaterThan(0.5);
  expect(blue).toBeLessThan(0.05);
});

it('moves a coarse edge to where the colour changes', () => {
  const [wall, top] = [
    [Region.Background, [230, 230, 230]],
    [Region.UpperCloth, [40, 60, 140]],
  ];
  const photo = columns(120, (x) => (x < 62 ? wall : top)).picture;
  const { picture, labels } = columns(40, (x) => (x < 20 ? wall : top));
  const box = { left: 0, top: 0, width: 120, height: 120 };
  const settled = settleEdges(
    { width: 40, height: 40, box, picture },
    labels,
    absent(labels),
    photo,
  );
  expect(settled.data.subarray(60 * 120).indexOf(Region.UpperCloth)).toBe(62);
});

it('gives the backdrop the thin end of a gap that was taken for arm', () => {
  const [skin, wall] = [
    [150, 90, 55],
    [235, 235, 235],
  ];
  const { picture, labels } = columns(20, (x) => [Region.LeftArm, x < 3 ? wall : skin]);
  labels.data.fill(Region.Background, 18 * 20, 18 * 20 + 3);
  openGapsBesideArms(picture, labels, skin, 100);
  expect([labels.data[21], labels.data[24]]).toEqual([Region.Background, Region.LeftArm]);
});

it('leaves an arm the highlight that it has beside open backdrop', () => {
  const { picture, labels } = columns(40, (x) => [
    x < 20 ? Region.Background : Region.LeftArm,
    x < 24 ? [235, 235, 235] : [150, 90, 55],
  ]);
  labels.data.fill(Region.Background, 39 * 40);
  openGapsBesideArms(picture, labels, [150, 90, 55], 100);
  expect(labels.data[20 * 40 + 22]).toBe(Region.LeftArm);
});

it("keeps an arm's shadow on the cloth off the arm, where its prompt has a crisp edge", () => {
  const at = (x) =>
    x < 60
      ? [Region.LeftArm, [130, 70, 45]]
      : [Region.UpperCloth, x < 65 ? [150, 70, 65] : [235, 130, 130]];
  const photo = columns(120, at).picture;
  const { picture, labels } = columns(40, (x) => at(3 * x + 1));
  const scene = { box: { left: 0, top: 0, width: 120, height: 120 }, picture };
  const arms = fieldOf(labels, (i) => 5 * (19.5 - (i % 40)));
  const settled = settleEdges(scene, labels, arms, photo);
  expect(settled.data.subarray(60 * 120).indexOf(Region.UpperCloth)).toBeLessThan(63);
});

it('gives the top a white trim, though it is nearer the colour of the skin', () => {
  const at = (x) =>
    x < 63
      ? [Region.TorsoSkin, x < 58 ? [200, 150, 115] : [250, 250, 250]]
      : [Region.UpperCloth, [20, 25, 60]];
  const { picture, labels } = columns(40, (x) => at(3 * x + 1));
  const scene = { box: { left: 0, top: 0, width: 120, height: 120 }, picture };
  const settled = settleEdges(scene, labels, absent(labels), columns(120, at).picture);
  expect(settled.data.subarray(60 * 120).indexOf(Region.UpperCloth)).toBe(58);
});

it('takes a speck of skin out of the top, and leaves a chink between fingers', () => {
  const { labels } = columns(40, (x) => [x < 20 ? Region.UpperCloth : Region.LeftArm, [0, 0, 0]]);
  labels.data[410] = Region.LeftArm;
  labels.data[422] = Region.Background;
  dropSpecks(labels, 100);
  expect([labels.data[410], labels.data[422]]).toEqual([Region.UpperCloth, Region.Background]);
});

it('takes a thin band across the wrist for a bracelet, and leaves a cuff', () => {
  const isCloth = (x) => x < 40 || (x >= 52 && x < 55);
  const { labels } = columns(100, (x) => [
    isCloth(x) ? Region.UpperCloth : Region.LeftArm,
    [0, 0, 0],
  ]);
  const wrist = { x: 50, y: 50 };
  keepBracelets(labels, { wrist: { left: wrist, right: wrist } }, 100);
  expect([labels.data[5038], labels.data[5053]]).toEqual([Region.UpperCloth, Region.LeftArm]);
});
