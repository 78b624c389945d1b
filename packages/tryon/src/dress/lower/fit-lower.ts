import type { Body } from '../../body/types.ts';
import type { Garment, LowerShape } from '../../garment/types.ts';
import type { Figure } from '../figure/types.ts';
import type { Fit } from '../types.ts';
import { measureFlatLower } from './flat-lower.ts';
import { measureLegs } from './legs.ts';
import { seatOn } from './seat.ts';
import { fitSkirt } from './skirt.ts';
import { stanceOf } from './stance.ts';
import { fitTrousers } from './trousers.ts';

/** Fits trousers, shorts or a skirt. */
export function fitLower(body: Body, figure: Figure, garment: Garment, shape: LowerShape): Fit {
  const flat = measureFlatLower(garment, shape);
  const legs = measureLegs(body, figure);
  const wearer = {
    body,
    figure,
    legs,
    stance: stanceOf(body, figure, legs),
    seat: seatOn(body, figure, legs, flat),
  };
  const { length } = garment.cut;
  return shape.legs
    ? fitTrousers(wearer, flat, shape.legs, length)
    : fitSkirt(wearer, flat, length);
}
