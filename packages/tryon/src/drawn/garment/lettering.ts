import { group, stroke } from '../svg.ts';

/** Single-stroke capitals in a box 4 wide and 6 tall, so that no font has to be installed. */
const CAPITALS: Record<string, string> = {
  A: 'M0 6L2 0L4 6M.7 4.2H3.3',
  B: 'M0 6V0H2C4.2 0 4.2 2.8 2 2.8H0H2.2C4.6 2.8 4.6 6 2.2 6Z',
  C: 'M4 .8C2.5 -.7 0 0 0 3S2.5 6.7 4 5.2',
  D: 'M0 0H1.3C4.9 0 4.9 6 1.3 6H0Z',
  E: 'M3.8 0H.3V6H3.8M.3 3H3.2',
  F: 'M3.8 0H.3V6M.3 3H3.2',
  G: 'M3.8 .7C2.4 -.6 0 0 0 3C0 7 4 6.7 4 4.5V3.3H2.4',
  H: 'M0 0V6M4 0V6M0 3H4',
  I: 'M2 0V6M.8 0H3.2M.8 6H3.2',
  J: 'M3.5 0V4C3.5 6.6 .3 6.6 .3 4.4',
  K: 'M.2 0V6M3.8 0L.2 3.7M1.5 2.6L4 6',
  L: 'M.4 0V6H3.9',
  M: 'M-.2 6V0L2 4L4.2 0V6',
  N: 'M0 6V0L4 6V0',
  O: 'M2 0C4.9 0 4.9 6 2 6S-.9 0 2 0Z',
  P: 'M.2 6V0H2C4.5 0 4.5 3.4 2 3.4H.2',
  Q: 'M2 0C4.9 0 4.9 6 2 6S-.9 0 2 0ZM2.5 4.4L4.2 6.3',
  R: 'M.2 6V0H2C4.5 0 4.5 3.3 2 3.3H.2M2 3.3L3.9 6',
  S: 'M3.7 .7C2 -.8 -.8 .6 .7 2.3C1.3 3 2.8 3 3.4 3.7C4.8 5.5 1.8 6.9 .1 5.2',
  T: 'M0 0H4M2 0V6',
  U: 'M0 0V3.8C0 6.8 4 6.8 4 3.8V0',
  V: 'M0 0L2 6L4 0',
  W: 'M-.3 0L.8 6L2 1.5L3.2 6L4.3 0',
  X: 'M0 0L4 6M4 0L0 6',
  Y: 'M0 0L2 3.3L4 0M2 3.3V6',
  Z: 'M0 0H4L0 6H4',
};
const ADVANCE = 6;

/** A line of capitals, `width` wide and centred on x = 0, with its top at `y`. */
export function lettering(text: string, ink: string, y: number, width: number): string {
  const size = width / (text.length * ADVANCE - 2);
  const letters = [...text.toUpperCase()].map((letter, i) =>
    group(`translate(${i * ADVANCE} 0)`, stroke(CAPITALS[letter] ?? '', ink, 1.05)),
  );
  return group(`translate(${-width / 2} ${y}) scale(${size})`, ...letters);
}
