import { forBothSides, type Point, point, SIDES } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { steps } from '../../geometry/series.ts';
import { boundsOf, type Box, boxAround } from '../../raster/box.ts';
import { keepComponents, largestComponent, overlaps } from '../../raster/components.ts';
import { area, maskWhere, newMask } from '../../raster/create.ts';
import { close, open } from '../../raster/morphology.ts';
import { indexAt, inFrame } from '../../raster/resample.ts';
import { eachCovered } from '../../raster/runs.ts';
import { above, subset } from '../../raster/sets.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { legBones, middle, onTorso, spineAxes } from '../skeleton.ts';
import { chestPoints, clearOfForearms } from './find-top.ts';
import { absent, LIMIT } from './logits.ts';
import { nearBones } from './near-bones.ts';
import { type Palette, paletteOf } from './palette.ts';
import { readAt, type Scene } from './scene.ts';

/** A colour belongs to a garment when it makes up `main` of it, and occurs there from `trace`. */
const SHARE = { main: 0.05, trace: 0.0005 };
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

function coloursRound(scene: Scene, points: Point[]): Palette {
  return paletteOf(
    scene.bins,
    nearBones(
      scene,
      points.map((at) => [at]),
      0.15,
    ),
  );
}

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

/** Cloth on the thighs with a colour that the top has and the foot of the frame has not. */
function findTail(search: Search, limbs: Field[]): Mask {
  const { scene, topColours } = search;
  const { bins, outline, span } = scene;
  const foot = (scene.height - FOOT_OF_FRAME * span) * scene.width;
  const footColours = paletteOf(
    bins,
    (i) => i > foot && outline.data[i] > -1 && limbs.every(({ data }) => data[i] < 0),
  );
  const points = onLegs(search, [0.42]).filter(
    (at) =>
      shareAt(scene, footColours, at) < SHARE.main && shareAt(scene, topColours, at) > SHARE.trace,
  );
  if (points.length === 0) return newMask(scene);
  const colours = coloursRound(scene, points);
  const alike = maskWhere(
    scene,
    (i) =>
      colours[bins[i]] > 0.02 + 4 * footColours[bins[i]] && limbs.every(({ data }) => data[i] < -1),
  );
  const prompted = nearBones(
    scene,
    points.map((at) => [at]),
    1 / span,
  );
  return keepComponents(close(open(alike, 1), 0.04 * span), (piece) => overlaps(piece, prompted));
}

/** Points just under the waistband, without which the answer fades before it gets there. */
function onHips({ scene, top, topColours, mayBeCloth }: Search, lowerDown: Point[]): Point[] {
  const legColours = coloursRound(scene, lowerDown);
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
  const rest = subset(
    above(outline, 0),
    (i, x, y) => y < ankles && spine.down(x, y) > 0.55 && isLeft(i),
  );
  const box = boundsOf(largestComponent(open(rest, 0.05 * span)), 0.02 * span);
  if (!box) return undefined;
  const corners = [point(box.left, box.top), point(box.left + box.width, box.top + box.height)];
  return boxAround([...corners, ...inside], 0, scene);
}

/** The trousers or skirt, and the top with any tail that its own prompt missed. `limbs` holds the logits of bare arms and legs. */
export async function findLower(
  scene: Scene,
  top: Field,
  skin: Field,
  limbs: Field[],
): Promise<Record<'top' | 'lower', Field>> {
  const { pose, bins, outline } = scene;
  const search: Search = {
    scene,
    top,
    topColours: paletteOf(bins, above(top, 1)),
    mayBeCloth: (at) =>
      inFrame(scene, at) && readAt(skin, at) < 0.3 && limbs.every((limb) => readAt(limb, at) < -1),
  };
  // A top may reach over the hips, so the lowest cloth in view is the surest.
  const [legs, foot] = [onLegs(search, [0.42, 0.8, 1.3, 1.6]), atFootOfFrame(search)];
  const tail = foot.length > 0 ? findTail(search, limbs) : newMask(scene);
  const hasTail = area(tail) > 0;
  const inside = [legs.length > 1 && !hasTail ? legs : [], foot, legs, onLegs(search, [0.15])].find(
    (points) => points.length > 0,
  );
  if (!inside) return { top, lower: absent(scene) };

  const betweenLegs = [0.7, 1.3]
    .map((at) => middle(forBothSides((side) => atIndex(legBones(pose, side), at))))
    .filter((at) => readAt(outline, at) < -0.5);
  const hem = hasTail
    ? Math.max(...legs.filter((at) => readAt(tail, at) > 0).map(({ y }) => y)) * scene.width
    : 0;
  const taken = [top, ...limbs];
  const lower = await scene.segment({
    inside: hasTail ? inside : [...inside, ...onHips(search, inside)],
    outside: [...chestPoints(scene), ...betweenLegs],
    box: boxBelowTop(
      scene,
      (i) => i > hem && !tail.data[i] && taken.every(({ data }) => data[i] < 0),
      inside,
    ),
  });
  const withTail = { ...top, data: top.data.slice() };
  eachCovered(tail, (i) => {
    withTail.data[i] = LIMIT;
    lower.data[i] = -LIMIT;
  });
  return { top: withTail, lower };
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
