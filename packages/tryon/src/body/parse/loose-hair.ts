import { boxBlur } from '../../raster/blur.ts';
import { boxAround, crop, eachInBox, paste } from '../../raster/box.ts';
import { area, invert, newField, newMask } from '../../raster/create.ts';
import { dilate, open } from '../../raster/morphology.ts';
import { medianOver } from '../../raster/runs.ts';
import { above, intersection, subset } from '../../raster/sets.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { headAxes, spineAxes } from '../skeleton.ts';
import type { Evidence } from './gather-evidence.ts';
import { RULED_OUT } from './logits.ts';
import { paletteOf } from './palette.ts';
import { resemblance } from './resemblance.ts';
import type { Scene } from './scene.ts';
import { faceColour } from './skin-likeness.ts';

/** A firm claim, for or against. */
const FIRM = 3;
/** A colour that makes up this share of the hair is never taken from it. */
const MAIN_COLOUR = 0.15;

/** Under this share of the face's L*, what lies beside the neck of someone dark-haired is their hair. */
const DARK = 0.45;

/** In L*: strands stray this far from their neighbours, and skin less. */
const STREAK = 1.6;
/** In spans: how far the ends of locks hang past what the hair's prompt found. */
const LOOSE_ENDS = 0.25;
/** In square spans: with less hair than this below the ears, the hair is short. */
const LEAST_LONG_HAIR = 0.004;

/** Where the picture is rough over more than the width of an edge. */
function streaked(l: Field): Mask {
  const even = boxBlur(l, 1).data;
  const roughness = newField(l);
  for (let i = 0; i < even.length; i++)
    roughness.data[i] = Math.min(Math.abs(l.data[i] - even[i]), 3 * STREAK);
  return open(above(boxBlur(roughness, 1), STREAK), 2.5);
}

/** Gives the hair the locks beside the neck, and takes a collar or the throat from it. In place. */
export function settleLooseHair(
  scene: Scene,
  { face, hair, top, likeness }: Evidence,
  claims: Record<'background' | 'hair' | 'skin' | 'upper', Field>,
): void {
  const { bins, pose, span, width } = scene;
  const [head, spine] = [headAxes(pose), spineAxes(pose)];
  const downAt = (i: number) => head.down(i % width, i / width);
  const acrossAt = (i: number) => Math.abs(head.across(i % width, i / width));
  const isCrown = (i: number) =>
    hair.data[i] > 1 && face.data[i] < 0 && scene.outline.data[i] > 1.5 && downAt(i) < 1.4;
  const isTop = (i: number) => top.data[i] > 1 && hair.data[i] < 0;
  const hairColours = paletteOf(bins, isCrown);
  const topColours = paletteOf(bins, isTop);
  const skinColours = paletteOf(
    bins,
    (i) => face.data[i] > 2 && acrossAt(i) < 0.6 && downAt(i) > 0.3,
  );
  const backdropColours = paletteOf(bins, above(claims.background, FIRM));
  const box = boxAround(
    [-2.6, 2.6].flatMap((across) => [head.at(across, 0), head.at(across, 4.5)]),
    0,
    scene,
  );
  const inBox = paste(newMask(scene), invert(newMask(box)), box);
  const looksLikeHair = resemblance(scene, inBox, isCrown, isTop).data;
  const isShort =
    area(subset(above(hair, 1), (i) => downAt(i) > 1.2)) < LEAST_LONG_HAIR * span * span;
  const looseEnds = intersection(
    paste(newMask(scene), streaked(crop(scene.colours.l, box)), box),
    dilate(above(hair, 0), LOOSE_ENDS * span),
  ).data;
  const lightness = scene.colours.l.data;
  const dark = DARK * faceColour(scene)[0];
  const darkHair = medianOver(subset(inBox, isCrown), (i) => lightness[i]) < dark ? dark : 0;
  const isLooseEnd = (i: number) => looseEnds[i] > 0 && claims.background.data[i] < 0;

  eachInBox(box, scene, (_, i, x, y) => {
    const across = Math.abs(head.across(x, y));
    const down = head.down(x, y);
    const asHair = hairColours[bins[i]];
    const asTop = topColours[bins[i]];
    const asSkin = skinColours[bins[i]];
    if (down > 0.5 && asHair < MAIN_COLOUR && backdropColours[bins[i]] > 0.03 + asHair) {
      claims.hair.data[i] -= 2 * FIRM;
      return;
    }
    const isDarkLock =
      lightness[i] < darkHair && top.data[i] < -1 && face.data[i] < 1.5 * FIRM && asTop < 0.003;
    // A shaven scalp has the colours of the nape and of a shaded collar.
    const mayBeCollar = top.data[i] > -2.5 && asHair < MAIN_COLOUR + 50 * asTop;
    if (isShort && !isDarkLock && down > 1 && (likeness.data[i] > 0.05 || mayBeCollar)) {
      claims.hair.data[i] = RULED_OUT;
      return;
    }
    // Fair hair has the colour of skin, and only the prompts tell them apart.
    if (face.data[i] < -2 && looksLikeHair[i] > 0.6 && claims.skin.data[i] < 0)
      claims.skin.data[i] -= 2 * FIRM;
    const isSurelyNeck = face.data[i] > 1.5 * FIRM && hair.data[i] < -FIRM;
    const isThroat =
      face.data[i] > 0 && across < (isSurelyNeck ? 1.1 : 0.7) && down > 0 && down < 2.6;
    if (down > 1.6 && !isThroat && isLooseEnd(i) && asHair > 0.01 + 2 * asTop) {
      claims.hair.data[i] = Math.max(claims.hair.data[i], 1);
      claims.skin.data[i] = Math.min(claims.skin.data[i], -FIRM);
      return;
    }
    const isAtCollar = across < 1.15 && down > 1.4 && down < 2.6;
    const isTopLike = isAtCollar
      ? asTop + 0.01 > asHair || (looksLikeHair[i] < 0.6 && asTop > 0.003)
      : (down > 1.4 && asHair < 0.03 && asTop > 4 * asHair) ||
        (down > 2 && looksLikeHair[i] < 0.5 && asTop > 1.5 * asHair);
    const isCollar =
      isTopLike && asHair < (asTop > 2 * MAIN_COLOUR ? MAIN_COLOUR / 4 : MAIN_COLOUR);
    if (isThroat || isCollar) {
      claims.hair.data[i] = Math.min(claims.hair.data[i], -FIRM);
      if (isCollar && face.data[i] < 0 && hair.data[i] > 0)
        claims.upper.data[i] = Math.max(claims.upper.data[i], 1);
      return;
    }
    // Above the shoulders there is no top to confuse with hair of the same colour.
    const isAboveShoulders =
      across > 0.9 && spine.down(x, y) * spine.unit < -0.27 * span && top.data[i] < 1;

    const isHairColour =
      isDarkLock || asHair > 0.01 + 8 * (asSkin + (isAboveShoulders ? 0 : asTop));
    const isArm = claims.skin.data[i] > (isDarkLock ? FIRM : 0) && face.data[i] < 0;
    if (!isHairColour || across < 0.6 || down < 0.5 || isArm || claims.background.data[i] > 0)
      return;
    claims.hair.data[i] = Math.max(claims.hair.data[i], FIRM - 1);
    claims.skin.data[i] = Math.min(claims.skin.data[i], -1);
  });
}
