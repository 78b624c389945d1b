import { forBothSides, type Point, point, SIDES } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { boundsOf, type Box, boxAround } from '../../raster/box.ts';
import { largestComponent } from '../../raster/components.ts';
import { maskWhere } from '../../raster/create.ts';
import { open } from '../../raster/morphology.ts';
import { indexAt, inFrame, pointOf } from '../../raster/resample.ts';
import type { Field } from '../../raster/types.ts';
import { legBones, middle, spineAxes } from '../skeleton.ts';
import { chestPoints } from './find-top.ts';
import { paletteOf } from './palette.ts';
import { absent, readAt, type Scene } from './scene.ts';

/** A colour that makes up this share of the top counts as the top's. */
const TOP_COLOUR_SHARE = 0.05;

/** In spans: the band along the frame's lower edge whose colours are surely not the top's. */
const FOOT_OF_FRAME = 0.1;

/** The box round what is left of the person between waist and ankles. */
function boxBelowTop(scene: Scene, isLeft: (index: number) => boolean): Box | undefined {
  const { pose, span, outline } = scene;
  const spine = spineAxes(pose);
  const ankles = Math.max(pose.ankle.left.y, pose.ankle.right.y);
  const rest = maskWhere(scene, (i) => {
    if (outline.data[i] < 0 || !isLeft(i)) return false;
    const { x, y } = pointOf(scene, i);
    return spine.down(x, y) > 0.55 && y < ankles;
  });
  return boundsOf(largestComponent(open(rest, 0.05 * span)), 0.02 * span);
}

/** The trousers or skirt. `taken` holds the logits of the top and of bare limbs. */
export async function findLower(
  scene: Scene,
  top: Field,
  skin: Field,
  taken: Field[],
): Promise<Field> {
  const { pose, span, bins, outline } = scene;
  const topColours = paletteOf(bins, (i) => top.data[i] > 1);
  const isUnlikeTop = (at: Point) => topColours[bins[indexAt(scene, at)]] < TOP_COLOUR_SHARE;
  const isUsable = (at: Point, leastOutline = 0) =>
    inFrame(scene, at) &&
    readAt(outline, at) > leastOutline &&
    readAt(skin, at) < 0.3 &&
    taken.every((part) => readAt(part, at) < -1);
  const onLegs = (places: number[]) =>
    SIDES.flatMap((side) => places.map((at) => atIndex(legBones(pose, side), at))).filter((at) =>
      isUsable(at),
    );

  const spine = spineAxes(pose);
  const atFrame = SIDES.map((side) => point(pose.hip[side].x, scene.height - 1 - 0.03 * span))
    .filter((at) => at.y < pose.knee.left.y && isUsable(at, -3))
    .filter((at) => spine.down(at.x, at.y) > (isUnlikeTop(at) ? 0.7 : 1.15));
  // A top may reach over the hips, so the lowest cloth in view is the surest.
  const legs = onLegs([0.42, 0.8, 1.3, 1.6]);
  const foot = (scene.height - FOOT_OF_FRAME * span) * scene.width;
  const footColours = paletteOf(bins, (i) => i > foot && outline.data[i] > -1);
  const isTail = (at: Point) =>
    atFrame.length > 0 &&
    footColours[bins[indexAt(scene, at)]] < 0.05 &&
    topColours[bins[indexAt(scene, at)]] > 0.003;
  const tail = onLegs([0.42]).filter(isTail);
  const inside = [
    legs.length > 1 && tail.length === 0 ? legs : [],
    atFrame,
    legs,
    onLegs([0.15]),
  ].find((points) => points.length > 0);
  if (!inside) return absent(scene);

  const betweenLegs = [0.7, 1.3]
    .map((at) => middle(forBothSides((side) => atIndex(legBones(pose, side), at))))
    .filter((at) => readAt(outline, at) < -0.5);
  const hem = Math.max(0, ...tail.map(({ y }) => y)) * scene.width;
  const box = boxBelowTop(
    scene,
    (i) => i > hem && [top, ...taken].every(({ data }) => data[i] < 0),
  );
  const corners = box
    ? [point(box.left, box.top), point(box.left + box.width, box.top + box.height)]
    : [];
  return scene.segment({
    inside,
    outside: [...chestPoints(scene), ...betweenLegs, ...tail],
    box: box && boxAround([...corners, ...inside], 0, scene),
  });
}

export async function findShoes(scene: Scene, person: Field): Promise<Field> {
  const legs = SIDES.map((side) => legBones(scene.pose, side));
  const inside = legs
    .flatMap((bones) => [2.45, 2.8].map((at) => atIndex(bones, at)))
    .filter(
      (at) => inFrame(scene, at) && Math.max(readAt(person, at), readAt(scene.outline, at)) > 0,
    );
  if (inside.length === 0) return absent(scene);
  return scene.segment({ inside, outside: legs.map((bones) => atIndex(bones, 1.4)) });
}
