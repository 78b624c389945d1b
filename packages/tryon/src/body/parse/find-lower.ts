import { forBothSides, type Point, point, SIDES } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { steps } from '../../geometry/series.ts';
import { boundsOf, type Box, boxAround } from '../../raster/box.ts';
import { largestComponent } from '../../raster/components.ts';
import { maskWhere } from '../../raster/create.ts';
import { dilate, open } from '../../raster/morphology.ts';
import { indexAt, inFrame, pointOf } from '../../raster/resample.ts';
import type { Field } from '../../raster/types.ts';
import { legBones, middle, onTorso, spineAxes } from '../skeleton.ts';
import { chestPoints, clearOfForearms } from './find-top.ts';
import { type Palette, paletteOf } from './palette.ts';
import { absent, readAt, type Scene } from './scene.ts';

/** A colour belongs to a garment when it makes up `main` of it, and occurs there from `trace`. */
const SHARE = { main: 0.05, trace: 0.003 };
/** In spans: the band along the frame's lower edge whose colours are surely not the top's. */
const FOOT_OF_FRAME = 0.1;
/** A point on the hips is prompted when its colour is this much commoner on the legs than on the top. */
const LEG_ODDS = 2;

/** What is known when the lower garment is sought. */
interface Search {
  scene: Scene;
  top: Field;
  topColours: Palette;
  /** Not skin and not out of frame. */
  mayBeCloth: (at: Point) => boolean;
}

const shareAt = (scene: Scene, palette: Palette, at: Point) =>
  palette[scene.bins[indexAt(scene, at)]];

function onLegs({ scene, mayBeCloth }: Search, places: number[]): Point[] {
  return SIDES.flatMap((side) =>
    places.map((at) => atIndex(legBones(scene.pose, side), at)),
  ).filter((at) => mayBeCloth(at) && readAt(scene.outline, at) > 0);
}

/** The lowest cloth of a photo that ends above the knees, where the outline often fades. */
function atFootOfFrame({ scene, topColours, mayBeCloth }: Search): Point[] {
  const { pose, span, height, outline } = scene;
  return SIDES.map((side) => point(pose.hip[side].x, height - 1 - 0.03 * span))
    .filter((at) => at.y < pose.knee.left.y && mayBeCloth(at) && readAt(outline, at) > -3)
    .filter(
      (at) =>
        spineAxes(pose).down(at.x, at.y) >
        (shareAt(scene, topColours, at) < SHARE.main ? 0.7 : 1.15),
    );
}

/** Points on the thighs with a colour that the top has and the foot of the frame has not. */
function onTail(search: Search): Point[] {
  const { scene, topColours } = search;
  const foot = (scene.height - FOOT_OF_FRAME * scene.span) * scene.width;
  const footColours = paletteOf(scene.bins, (i) => i > foot && scene.outline.data[i] > -1);
  return onLegs(search, [0.42]).filter(
    (at) =>
      shareAt(scene, footColours, at) < SHARE.main && shareAt(scene, topColours, at) > SHARE.trace,
  );
}

/** Points just under the waistband, without which the answer fades before it gets there. */
function onHips({ scene, top, topColours, mayBeCloth }: Search, lowerDown: Point[]): Point[] {
  const marked = new Set(lowerDown.map((at) => indexAt(scene, at)));
  const near = dilate(
    maskWhere(scene, (i) => marked.has(i)),
    0.15 * scene.span,
  );
  const legColours = paletteOf(scene.bins, (i) => near.data[i] > 0);
  const isLikeLegs = (at: Point) =>
    shareAt(scene, legColours, at) > SHARE.main + LEG_ODDS * shareAt(scene, topColours, at);
  return [-0.8, 0.8].flatMap((across) =>
    steps(0.75, 1.1, 8)
      .map((down) => onTorso(scene.pose, across, down))
      .filter(
        (at) =>
          mayBeCloth(at) && readAt(top, at) < -1 && clearOfForearms(scene, at) && isLikeLegs(at),
      )
      .slice(1, 2),
  );
}

/** The box round what is left of the person between waist and ankles, and round the given points. */
function boxBelowTop(
  scene: Scene,
  isLeft: (index: number) => boolean,
  inside: Point[],
): Box | undefined {
  const { pose, span, outline } = scene;
  const spine = spineAxes(pose);
  const ankles = Math.max(pose.ankle.left.y, pose.ankle.right.y);
  const rest = maskWhere(scene, (i) => {
    if (outline.data[i] < 0 || !isLeft(i)) return false;
    const { x, y } = pointOf(scene, i);
    return spine.down(x, y) > 0.55 && y < ankles;
  });
  const box = boundsOf(largestComponent(open(rest, 0.05 * span)), 0.02 * span);
  if (!box) return undefined;
  const corners = [point(box.left, box.top), point(box.left + box.width, box.top + box.height)];
  return boxAround([...corners, ...inside], 0, scene);
}

/** The trousers or skirt. `limbs` holds the logits of bare arms and legs. */
export async function findLower(
  scene: Scene,
  top: Field,
  skin: Field,
  limbs: Field[],
): Promise<Field> {
  const { pose, bins, outline } = scene;
  const search: Search = {
    scene,
    top,
    topColours: paletteOf(bins, (i) => top.data[i] > 1),
    mayBeCloth: (at) =>
      inFrame(scene, at) && readAt(skin, at) < 0.3 && limbs.every((limb) => readAt(limb, at) < -1),
  };
  // A top may reach over the hips, so the lowest cloth in view is the surest.
  const [legs, foot] = [onLegs(search, [0.42, 0.8, 1.3, 1.6]), atFootOfFrame(search)];
  const tail = foot.length > 0 ? onTail(search) : [];
  const inside = [
    legs.length > 1 && tail.length === 0 ? legs : [],
    foot,
    legs,
    onLegs(search, [0.15]),
  ].find((points) => points.length > 0);
  if (!inside) return absent(scene);

  const betweenLegs = [0.7, 1.3]
    .map((at) => middle(forBothSides((side) => atIndex(legBones(pose, side), at))))
    .filter((at) => readAt(outline, at) < -0.5);
  const hem = Math.max(0, ...tail.map(({ y }) => y)) * scene.width;
  const taken = [top, ...limbs];
  return scene.segment({
    inside: tail.length > 0 ? inside : [...inside, ...onHips(search, inside)],
    outside: [...chestPoints(scene), ...betweenLegs, ...tail],
    box: boxBelowTop(scene, (i) => i > hem && taken.every(({ data }) => data[i] < 0), inside),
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
