import { eachInBox } from '../../raster/box.ts';
import { fieldOf, newMask, newPicture } from '../../raster/create.ts';
import { toLab } from '../../raster/lab.ts';
import { indexAt } from '../../raster/resample.ts';
import { binColours } from '../parse/palette.ts';

export const SIZE = { width: 200, height: 240 };
export const [WALL, SKIN, NAVY] = [
  [220, 220, 220],
  [200, 150, 115],
  [30, 40, 90],
];

const joint = ([x, y, visibility = 1]) => ({ x, y, z: 0, visibility });
export const pair = (left, right = [SIZE.width - left[0], left[1]]) => ({
  left: joint(left),
  right: joint(right),
});
const STANDING = {
  nose: joint([100, 20]),
  eye: pair([95, 15]),
  ear: pair([88, 17]),
  mouth: pair([96, 27]),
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
export function sceneOf(blocks, joints = {}) {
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

export const at = ({ data }, x, y) => data[indexAt(SIZE, { x, y })];
export const logitsOf = (labels, label) =>
  fieldOf(SIZE, (i) => (labels.data[i] === label ? 6 : -6));
