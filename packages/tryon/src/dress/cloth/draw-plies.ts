import type { Body } from '../../body/types.ts';
import { Panel } from '../../garment/types.ts';
import { OTHER_SIDE, point, type Side } from '../../geometry/point.ts';
import { nearestOn } from '../../geometry/polyline.ts';
import { smoothstep } from '../../geometry/scalar.ts';
import { blur } from '../../raster/blur.ts';
import { eachInBox } from '../../raster/box.ts';
import { coarseAt, coarseBlur } from '../../raster/coarse.ts';
import { behindTrunk } from '../figure/arm-pose.ts';
import { trunkShape } from '../figure/shapes.ts';
import { depthOfLevel } from '../figure/trunk.ts';
import type { Arm, Figure } from '../figure/types.ts';
import { EASE } from '../fit/drape.ts';
import type { Fit } from '../types.ts';
import { closeArmpit } from './close-armpit.ts';
import { coverOf } from './cover.ts';
import { drawPiece, indexIn, type Ply } from './draw-piece.ts';

/** A sleeve darkens by `depth` where it goes under an arm, over about `softness` spans. */
const ENTRY_SHADE = { depth: 0.55, softness: 0.05 };
/** A sleeve behind the trunk lies in its shade, as a `hollow` this deep, for about `reach` spans. */
const TRUNK_SHADE = { depth: 1.2, reach: 0.04 };

const sideOf = ({ piece }: Ply): Side => (piece.panel === Panel.LeftLimb ? 'left' : 'right');

const positionOn = ({ joints }: Arm, x: number, y: number) => nearestOn(joints, point(x, y)).index;

/** The power keeps cloth under another ply's soft edge, or the photo would show through there. */
function hiddenBy(ply: Ply, x: number, y: number): number {
  const at = indexIn(ply, x, y);
  return at < 0 ? 0 : ply.alpha[at] ** 4;
}

/** Takes out of a sleeve the part of the arm that is behind the body panel or the figure. */
function passBehind(sleeve: Ply, arm: Arm, panel: Ply, { span, photo }: Body, figure: Figure) {
  const behindFigure = trunkShape(
    photo,
    figure,
    0,
    depthOfLevel(figure.trunk, 1),
    -EASE * span,
  ).toMask();
  const shade = coarseBlur(coverOf([panel], sleeve), TRUNK_SHADE.reach * span, 2);
  eachInBox(sleeve, photo, (i, at, x, y) => {
    if (sleeve.alpha[i] === 0) return;
    const position = positionOn(arm, x, y);
    const behind = behindTrunk(arm, position);
    if (behind === 0) return;
    sleeve.alpha[i] *= 1 - behind * (behindFigure.data[at] ? 1 : hiddenBy(panel, x, y));
    const nearness = Math.min(1, coarseAt(shade, x - sleeve.left, y - sleeve.top) / 128);
    sleeve.hollow[i] += TRUNK_SHADE.depth * behind * smoothstep(-0.3, 0.2, position) * nearness;
  });
}

/** Passes the end of a folded arm's sleeve beneath the other sleeve's upper arm and elbow. */
function tuckUnder(sleeve: Ply, arm: Arm, other: Ply, otherArm: Arm, { span }: Body): void {
  const upperArm = coverOf([other], sleeve);
  eachInBox(sleeve, upperArm, (i, _, x, y) => {
    if (upperArm.data[i])
      upperArm.data[i] =
        255 * hiddenBy(other, x, y) * smoothstep(1.3, 1.15, positionOn(otherArm, x, y));
  });
  const nearness = blur(upperArm, ENTRY_SHADE.softness * span).data;
  eachInBox(sleeve, upperArm, (i, _, x, y) => {
    if (sleeve.alpha[i] === 0 || nearness[i] === 0) return;
    const share = smoothstep(1.45, 1.6, positionOn(arm, x, y));
    sleeve.alpha[i] *= 1 - (share * upperArm.data[i]) / 255;
    const light = 1 - ENTRY_SHADE.depth * share * Math.min(1, nearness[i] / 128);
    for (let k = 3 * i; k < 3 * i + 3; k++) sleeve.colour[k] *= light;
  });
}

/** A garment's pieces from back to front, less whatever the pose hides of its sleeves. */
export function drawPlies(
  body: Body,
  figure: Figure,
  { garment, pieces }: Fit,
  softness: number,
): Ply[] {
  const plies = pieces.map((piece) => drawPiece(garment, piece, body, softness));
  const sleeves = plies.filter(({ piece }) => piece.isSleeve);
  sleeves.forEach((sleeve, order) => {
    const [arm, otherArm] = [sideOf(sleeve), OTHER_SIDE[sideOf(sleeve)]].map(
      (side) => figure.arms[side],
    );
    closeArmpit(plies[0], sleeve, body);
    if (arm.isFar || arm.peepsOut || arm.hand === 'behind')
      passBehind(sleeve, arm, plies[0], body, figure);
    if (arm.hand === 'tucked' && order > 0) tuckUnder(sleeve, arm, sleeves[0], otherArm, body);
  });
  return plies;
}
