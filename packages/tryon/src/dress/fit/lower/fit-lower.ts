import type { Body } from '../../../body/types.ts';
import type { Garment, LowerShape } from '../../../garment/types.ts';
import type { Figure } from '../../figure/types.ts';
import type { Fit } from '../../types.ts';
import { measureFlatLower } from './flat-lower.ts';
import { ringsOf } from './legs.ts';
import { seatOn } from './seat.ts';
import { fitSkirt } from './skirt.ts';
import { fitTrousers } from './trousers.ts';

/** Fits trousers, shorts or a skirt; under a new top if the level of its hem is given. */
export function fitLower(
  body: Body,
  figure: Figure,
  garment: Garment,
  shape: LowerShape,
  topHem?: number,
): Fit {
  const flat = measureFlatLower(garment, shape);
  const legs = ringsOf(figure);
  const seat = seatOn(body, figure, flat, topHem);
  const wearer = { body, figure, legs, seat };
  const { length } = garment.cut;
  const fitted = shape.legs
    ? fitTrousers(wearer, flat, shape.legs, length)
    : fitSkirt(wearer, flat, length);
  return { garment, ...fitted };
}
