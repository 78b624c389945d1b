import type { Body } from '../../../body/types.ts';
import { type Garment, Panel, type UpperShape } from '../../../garment/types.ts';
import { type Side, SIDES } from '../../../geometry/point.ts';
import { steps } from '../../../geometry/series.ts';
import { CROTCH } from '../../figure/anatomy.ts';
import { levelOfDepth } from '../../figure/trunk.ts';
import { sideOnness } from '../../figure/turn.ts';
import type { Figure } from '../../figure/types.ts';
import type { FittedPanel, UpperFit } from '../../types.ts';
import { chooseCuffs } from './cuffs.ts';
import { measureFlatTorso } from './flat-torso.ts';
import { hangOn } from './hang.ts';
import { fitSleeve } from './sleeve.ts';
import { mapTorso } from './torso-map.ts';
import { sleeveCreases, trunkCreases } from './upper-creases.ts';

const GRID = { columns: 41, rows: 61 };
const SLEEVE_PANEL = { left: Panel.LeftLimb, right: Panel.RightLimb };

/** Fits a top or a dress. `isPaired` is set when new trousers or a skirt are worn with it. */
export function fitUpper(
  body: Body,
  figure: Figure,
  garment: Garment,
  shape: UpperShape,
  isPaired: boolean,
): UpperFit {
  const { cut } = garment;
  const { sleeves } = shape;
  const flat = measureFlatTorso(garment, shape.torso);
  const hang = hangOn(body, figure, flat, cut, isPaired);
  const torso = mapTorso(body, figure, flat, hang, cut);
  const { left, top, width, height } = flat.bounds;
  const mesh = torso.grid(
    steps(left - 2, left + width + 2, GRID.columns),
    steps(top - 2, top + height + 2, GRID.rows),
  );
  const creases = trunkCreases(body, figure, hang.hemDepth);
  const hem = levelOfDepth(figure.trunk, hang.hemDepth);
  const bodyPiece: FittedPanel = {
    panel: Panel.Body,
    mesh,
    creases,
    isSleeve: false,
    hangsFree: hem > 2 * CROTCH,
  };
  if (!sleeves) return { garment, pieces: [bodyPiece], sleeveEnd: { left: 0, right: 0 }, hem };

  const { elbow, wrist } = body.pose;
  const sleeveEnd = chooseCuffs(body, figure, cut.sleeve, sleeves, flat, hang);
  const sleeve = (side: Side): FittedPanel => ({
    panel: SLEEVE_PANEL[side],
    isSleeve: true,
    creases: sleeveCreases(figure.arms[side], sleeveEnd[side], body.span),
    mesh: fitSleeve({
      tube: sleeves[side],
      arm: figure.arms[side],
      shoulder: figure.shoulders[side],
      end: sleeveEnd[side],
      panels: garment.panels,
      hidesWorn: sleeveEnd[side] > body.wornSleeve[side],
      looseness: flat.looseness,
      sideOn: figure.arms[side].isFar ? 0 : sideOnness(figure.turn),
      span: body.span,
      scale: hang.scale,
      torso,
    }),
  });
  const depthOf = (side: Side) => elbow[side].z + wrist[side].z;
  const farFirst = SIDES.toSorted((a, b) => depthOf(b) - depthOf(a));
  return { garment, pieces: [bodyPiece, ...farFirst.map(sleeve)], sleeveEnd, hem };
}
