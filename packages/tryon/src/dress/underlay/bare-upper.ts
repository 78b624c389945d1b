import { middle } from '../../body/skeleton.ts';
import { ARM_REGION, type Body, Region } from '../../body/types.ts';
import { point, SIDES } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { mix, smoothstep } from '../../geometry/scalar.ts';
import { boxBlur } from '../../raster/blur.ts';
import { boxAround, crop } from '../../raster/box.ts';
import { invert, maskOfLabels, newMask, newPicture } from '../../raster/create.ts';
import type { Rgb } from '../../raster/lab.ts';
import { onTrunk } from '../figure/trunk.ts';
import type { Figure } from '../figure/types.ts';
import { readScene } from '../light/scene.ts';
import { bareArm } from './bare-arm.ts';
import { limbColours, type LimbPlace, placeOnLimb } from './bare-limb.ts';
import { shoulderPainter, type TorsoPaint } from './bare-shoulders.ts';
import { isBelowArmhole } from './in-front.ts';
import { eachInBox, mixRgb, setPixel, type SkinPatch } from './patch.ts';
import { bump, matchRealSkin, shadeSkin } from './skin.ts';

/** Arms are painted this far past the worn cuff, to blend into the real skin. */
const OVERLAP = 0.35;
/** Skin darkens by `shade` within `width` spans of its outline, as it turns away. */
const ROUNDING = { shade: 0.1, width: 0.05 };
/** In spans: how softly the arm's colour runs into the shoulder's. */
const JOIN = 0.09;

/** The arm grows out of the shoulder, with no edge between them above the armpit. */
function joinArm(torso: TorsoPaint | undefined, place: LimbPlace, plain: Rgb, span: number): TorsoPaint {
  const { position, across, depth } = place;
  const deltoid = 0.15 * bump(position - 0.02, 0.2) * bump(across - 0.15, 0.55) - 0.06 * bump(position - 0.42 - 0.1 * across, 0.13);
  const colour = shadeSkin(plain, 1 + deltoid);
  if (!torso) return { colour, depth, clothed: 0 };
  const softly = smoothstep(-JOIN * span, JOIN * span, depth - torso.depth + position * 0.25 * span);
  const sharply = Math.max(smoothstep(-1, 1, depth), smoothstep(1, -1, torso.depth));
  const share = mix(softly, sharply, Math.max(torso.clothed, smoothstep(0.1, 0.3, position)));
  // The two outlines meet in a curve, not a notch.
  const fillet = Math.max(0, 0.04 * span - Math.abs(depth - torso.depth)) / 4;
  return {
    colour: mixRgb(torso.colour, colour, share),
    depth: Math.max(depth, torso.depth) + fillet * smoothstep(0.2, 0, position),
    clothed: torso.clothed * (1 - share),
  };
}

/** The neck, the shoulders and, if asked for, the arms, as they would be without the worn top. */
export function paintUpperBody(body: Body, figure: Figure, withArms: boolean): SkinPatch {
  const { span, photo, regions, pose, wornSleeve } = body;
  const scene = readScene(body);
  const shoulders = shoulderPainter(body, figure, scene);
  const arms = (withArms ? SIDES : []).map((side) => {
    const limb = bareArm(body, figure, side);
    const colours = limbColours(body, limb, ARM_REGION[side], wornSleeve[side], scene.sideLight);
    const { isFar } = figure.arms[side];
    return { limb, colours, region: ARM_REGION[side], isHidden: isFar || limb.isHidden, end: wornSleeve[side] + OVERLAP };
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
  const picture = newPicture(box);
  const [isSkin, front, limbs] = [newMask(box), newMask(box), newMask(box)];
  const nearPerson = boxBlur(invert(maskOfLabels(crop(regions, box), Region.Background)), 0.03 * span).data;

  eachInBox(box, photo, (i, inPhoto, x, y) => {
    const region = regions.data[inPhoto];
    if (nearPerson[i] < 1 || region === Region.LowerCloth || region === Region.Face) return;
    let paint = shoulders(point(x, y));
    for (const arm of arms) {
      const place = placeOnLimb(arm.limb, point(x, y));
      if (place.position > arm.end || place.depth < -0.12 * span) continue;
      if (region === arm.region && place.position > 0.2) limbs.data[i] = 255;
      if (!arm.isHidden && place.depth > 0 && isBelowArmhole(place)) front.data[i] = 255;
      paint = joinArm(paint, place, arm.colours(place.across), span);
    }
    if (!paint) return;
    const rounding = ROUNDING.shade * smoothstep(ROUNDING.width * span, 0, paint.depth);
    setPixel(picture, i, shadeSkin(paint.colour, 1 - rounding), smoothstep(-1, 1, paint.depth));
    if (paint.clothed < 0.5 && paint.depth > -1) isSkin.data[i] = 255;
  });
  const patch = { box, picture, front, limbs };
  matchRealSkin(body, patch, isSkin, Region.UpperCloth);
  return patch;
}
