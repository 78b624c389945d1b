import { middle } from '../../body/skeleton.ts';
import { ARM_REGION, type Body, Region } from '../../body/types.ts';
import { point, SIDES } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { mix, smoothstep } from '../../geometry/scalar.ts';
import { boxAround } from '../../raster/box.ts';
import { newMask, newPicture } from '../../raster/create.ts';
import { onTrunk } from '../figure/trunk.ts';
import type { Figure } from '../figure/types.ts';
import { readScene } from '../light/scene.ts';
import { bareArm } from './bare-arm.ts';
import { limbColours, placeOnLimb } from './bare-limb.ts';
import { shoulderPainter } from './bare-shoulders.ts';
import { isBelowArmhole } from './in-front.ts';
import { addDab, eachInBox, type SkinPatch } from './patch.ts';
import { bump, matchRealSkin, shadeSkin } from './skin.ts';

/** Arms are painted this far past the worn cuff, to blend into the real skin. */
const OVERLAP = 0.35;

/** The neck, the shoulders and, if asked for, the arms, as they would be without the worn top. */
export function paintUpperBody(body: Body, figure: Figure, withArms: boolean): SkinPatch {
  const { span, photo, regions, pose, wornSleeve } = body;
  const scene = readScene(body);
  const shoulders = shoulderPainter(body, figure, scene);
  const arms = (withArms ? SIDES : []).map((side) => {
    const limb = bareArm(body, figure, side);
    const colours = limbColours(body, limb, ARM_REGION[side], wornSleeve[side], scene.sideLight);
    return {
      limb,
      colours,
      own: ARM_REGION[side],
      isFar: figure.arms[side].isFar,
      end: wornSleeve[side] + OVERLAP,
    };
  });
  const extent = [
    middle(pose.mouth),
    onTrunk(figure.trunk, 0, 0.5 * span),
    ...SIDES.map((side) => pose.shoulder[side]),
    ...arms.flatMap(({ limb, end }) =>
      [Math.min(1, end), end].map((at) => atIndex(limb.joints, at)),
    ),
  ];
  const box = boxAround(extent, 0.27 * span, photo);
  const patch = { box, picture: newPicture(box) };
  const isSkin = newMask(box);
  const [front, limbs] = [newMask(box), newMask(box)];

  eachInBox(box, photo, (i, inPhoto, x, y) => {
    const region = regions.data[inPhoto];
    if (region === Region.LowerCloth || region === Region.Face) return;
    const torso = shoulders(point(x, y));
    if (torso) addDab(patch.picture, i, torso);
    if (torso?.isSkin) isSkin.data[i] = 255;
    for (const { limb, colours, end, isFar, own } of arms) {
      const { position, across, depth } = placeOnLimb(limb, point(x, y));
      if (region === own && position > 0.25 && position < end && depth > -0.12 * span)
        limbs.data[i] = 255;
      if (depth < -1 || position > end) continue;
      // The arm grows out of the shoulder, with no edge between them above the armpit.
      const free = torso?.isSkin
        ? smoothstep(-0.15, 0.3, position + 0.15 * across) * smoothstep(-1, -0.3, across)
        : 1;
      const alpha = smoothstep(-0.9, 0.9, depth) * mix(1, free, torso?.alpha ?? 0);
      const deltoid =
        0.13 * bump(position - 0.02, 0.2) * bump(across - 0.15, 0.55) -
        0.06 * bump(position - 0.42 - 0.1 * across, 0.13);
      addDab(patch.picture, i, { colour: shadeSkin(colours(across), 1 + deltoid), alpha });
      isSkin.data[i] = 255;
      if (!isFar && depth > 0 && isBelowArmhole({ position, across })) front.data[i] = 255;
    }
  });
  matchRealSkin(body, patch, isSkin, Region.UpperCloth);
  return { ...patch, front, limbs };
}
