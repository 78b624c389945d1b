import { mix, smoothstep } from '../../geometry/scalar.ts';
import type { Arm } from './types.ts';

/** The palm begins here, however far off the pose's wrist is. */
const PALM = 2.28;
/** An arm that peeps out is behind the trunk at least this far; lower down it may swing in front. */
const PEEPING = { near: 1.4, far: 1.95 };

const peepsUntil = ({ isFar }: Arm) => PEEPING[isFar ? 'far' : 'near'];

/** From 0 to 1: how far the arm is behind the trunk at a position along it. */
export function behindTrunk(arm: Arm, position: number): number {
  const { isFar, isBehind, peepsOut } = arm;
  const isUpperBehind = isFar || peepsOut;
  const elbow = peepsOut ? peepsUntil(arm) : 1;
  return mix(Number(isUpperBehind), Number(isBehind), smoothstep(elbow - 0.25, elbow, position));
}

/** Whether bare skin that the photo shows at this position goes behind the new cloth's edge. */
export function isSkinBehind(arm: Arm, position: number): boolean {
  const { isBehind, showsHand, peepsOut } = arm;
  if (!isBehind) return peepsOut && position < peepsUntil(arm);
  return position > PALM ? !showsHand : peepsOut || (!showsHand && position > 1);
}
