import { point } from '../../geometry/point.ts';
import { blend, blurred, clipped, darker, fill, group, lighter } from '../svg.ts';
import { onBothSides, oval, stroke, times } from '../svg.ts';

export const FACE = { nose: point(0, 133), eye: point(18, 112), chin: point(0, 174) };

export const skinShadow = (skin: string) => blend(skin, '#4a1f14', 0.5);

const HEAD =
  'M0 52C28 52 43 72 43 102C43 122 41 138 33 152C25 165 12 174 0 174C-12 174 -25 165 -33 152C-41 138 -43 122 -43 102C-43 72 -28 52 0 52Z';
const EYE = 'M9.5 113.5C12 107.5 23 106.5 27.5 112C23 116.5 14 116.5 9.5 113.5Z';
const CROWN =
  'M-9 68C-18 84 -36 90 -41 116C-47 112 -50 100 -49 88C-47 58 -28 40 -2 40C28 39 48 58 49 88C50 100 47 112 41 116C38 92 12 88 -9 68Z';
const LOCK =
  'M36 70C58 84 54 130 56 160C58 190 70 208 68 244C67 272 60 296 48 314C49 300 44 292 40 280C32 254 38 228 33 200C30 180 36 160 40 138C43 116 42 92 36 70Z';

function eye(hair: string, shadow: string): string {
  const iris = oval(18, 111.3, 4.4, 4.4, '#4a2c1c') + oval(18, 111.3, 2, 2, '#120b08');
  return [
    fill(EYE, '#f4ece6'),
    clipped(EYE, iris, oval(19.5, 110, 0.9, 0.9, '#ffffff')),
    stroke('M9.5 113.3C12 107.5 23 106.5 28.5 111.8', '#21130e', 1.6),
    stroke('M11 108C15 104.5 23 104 27.5 108', shadow, 0.8, 0.6),
    fill('M8 101C15 97 25 95 33 101.5C25 98.8 16 101 8.5 103.5Z', hair, 0.9),
  ].join('');
}

export function face(skin: string, hair: string): string {
  const shadow = skinShadow(skin);
  const lips = blend(skin, '#a3343c', 0.5);
  const modelling = blurred(
    3.5,
    stroke(HEAD, shadow, 9, 0.4),
    stroke(CROWN, shadow, 8, 0.4),
    onBothSides(oval(17, 108, 11, 5, shadow, 0.3) + oval(25, 134, 10, 7, '#d8575a', 0.17)),
    stroke('M5 112L7 131', shadow, 4, 0.35),
    stroke('M-1 104V129', lighter(skin, 0.4), 4, 0.7),
    oval(0, 139, 8, 2.5, shadow, 0.55),
    oval(0, 160, 8, 2, shadow, 0.4),
  );
  return [
    onBothSides(oval(43, 120, 5.5, 12, blend(skin, shadow, 0.35))),
    fill(HEAD, skin),
    clipped(HEAD, modelling),
    onBothSides(eye(hair, shadow)),
    stroke('M-7.5 135Q-5 138 -3 137Q0 139.5 3 137Q5 138 7.5 135', shadow, 1.2, 0.8),
    fill('M-14 149Q-6 145 -3 145.5L0 146.5L3 145.5Q6 145 14 149Q8 157 0 157Q-8 157 -14 149Z', lips),
    stroke('M-14.5 148.7Q0 153 14.5 148.7', darker(lips, 0.45), 1.1),
    oval(0, 154, 4.5, 1, '#ffffff', 0.2),
  ].join('');
}

export function hairBehind(hair: string, long: boolean): string {
  return long
    ? fill('M-48 90H48C54 140 58 180 60 220H-60C-58 180 -54 140 -48 90Z', darker(hair, 0.3))
    : oval(4, 42, 24, 19, darker(hair, 0.15)) +
        stroke('M-12 36Q4 22 21 36M-6 38Q5 29 15 38', lighter(hair, 0.2), 1, 0.5);
}

export function hairInFront(hair: string, long: boolean): string {
  const sheen = blend(hair, '#d9b08c', 0.35);
  const parted = (i: number) =>
    `M-9 ${66 - i * 4}Q${26 + i * 6} ${82 - i * 8} ${42 + i} 108M-9 ${66 - i * 4}Q${-30 - i * 4} ${84 - i * 8} ${-42 - i} 108`;
  const falling = (i: number) =>
    group(
      `translate(${i * 4.5} 0)`,
      stroke('M40 90C46 140 32 170 37 205S38 270 44 305', sheen, 0.9, 0.35),
    );
  const lock = fill(LOCK, hair) + clipped(LOCK, times(7, falling));
  return [
    long ? onBothSides(lock) : '',
    fill(CROWN, hair),
    clipped(
      CROWN,
      blurred(4, stroke('M-38 74Q-28 56 -14 54M2 54Q26 54 38 76', sheen, 7, 0.55)),
      times(7, (i) => stroke(parted(i), darker(hair, 0.5), 0.8, 0.55)),
    ),
  ].join('');
}
