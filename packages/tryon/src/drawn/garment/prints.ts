import { blend, clipped, fill, group, oval, stroke, tiled, times } from '../svg.ts';
import type { Print } from './design.ts';
import { lettering } from './lettering.ts';

const LEAF = 'M0 0Q1.1 -1.3 0 -3Q-1.1 -1.3 0 0Z';
const GREEN = '#5f8a62';
const GOLD = '#f0b843';

const at = (x: number, y: number, turn: number, size: number, ...parts: string[]) =>
  group(`translate(${x} ${y}) rotate(${turn}) scale(${size})`, ...parts);
const bar = (x: number, y: number, width: number, height: number, ink: string, opacity = 1) =>
  fill(`M${x} ${y}h${width}v${height}h${-width}Z`, ink, opacity);

function flower(petals: string): string {
  return [
    at(0.6, 0.6, 125, 1, fill(LEAF, GREEN)),
    at(-0.6, 0.4, 245, 0.85, fill(LEAF, GREEN)),
    times(6, (i) => at(0, 0, i * 60, 1, oval(0, -1.05, 0.55, 0.85, petals))),
    oval(0, 0, 0.5, 0.5, GOLD),
  ].join('');
}

function floralTile(ink: string): string {
  const pink = blend(ink, '#e2596b', 0.55);
  return [
    at(3.5, 3.5, 10, 1, flower(ink)),
    at(11.5, 5.5, 140, 0.72, flower(pink)),
    at(4.5, 11.8, 250, 0.7, flower(pink)),
    at(12, 12.4, 60, 0.95, flower(ink)),
    ...[8, 1.2, 8, 8.6, 0.8, 8.2, 14.8, 1, 7.8, 15].flatMap((x, i, all) =>
      i % 2 ? [] : [oval(x, all[i + 1], 0.28, 0.28, ink)],
    ),
  ].join('');
}

function blockprintTile(ink: string): string {
  const rosette =
    times(4, (i) => at(0, 0, i * 90, 0.55, group('translate(0 -.6)', fill(LEAF, ink)))) +
    times(4, (i) => at(0, 0, 45 + i * 90, 1, oval(0, -1.15, 0.24, 0.24, GOLD)));
  return at(2, 2.5, 0, 1, rosette) + at(6, 7.5, 0, 1, rosette);
}

function sunset(): string {
  const bands = ['#f6c453', '#f3a34a', '#ec7f4b', '#dd5b4f', '#b8475a'];
  return clipped(
    'M-9.5 25A9.5 9.5 0 1 1 9.5 25Q9.5 28 8 30H-8Q-9.5 28 -9.5 25Z',
    ...bands.map((band, i) => bar(-10, 15.4 + i * 2.4, 20, 2.1, band)),
    fill('M-10 28L-5 22.5L-2.5 25L2 19.5L10 28V31H-10Z', '#27435a'),
    fill('M2 19.5L4.3 22L2.8 21.6L1.9 22.8L1.1 21.6L0 22Z', '#fdf6e8'),
    fill('M-10 29Q-4 25.5 1 28T10 27.5V31H-10Z', '#3f7378'),
  );
}

function lemons(): string {
  const lemon =
    fill('M0 -3.6C3.2 -3 3.4 2 .6 3.4Q0 4.3 -.6 3.4C-3.4 2 -3.2 -3 0 -3.6Z', '#f5cd3d') +
    stroke('M-1.5 -1.5Q-2 0 -1.4 1.4', '#fdeea8', 0.4);
  return [
    ...[-5, 65].map((turn) => at(-5, 19.6, turn, 1.9, fill(LEAF, GREEN))),
    at(-3, 23.5, -28, 1.35, lemon),
    oval(4.2, 25.5, 4.3, 4.3, '#f0b92b'),
    oval(4.2, 25.5, 3.8, 3.8, '#fff8dc'),
    times(8, (i) => at(4.2, 25.5, i * 45, 1, fill('M0 -.4L1.1 -3.1Q0 -3.6 -1.1 -3.1Z', '#f7d64f'))),
  ].join('');
}

/** The part of a print that repeats over a whole piece of cloth. */
export function repeatOn(path: string, print?: Print): string {
  switch (print?.kind) {
    case 'stripes':
      return tiled(path, 4, 4, bar(0, 1, 4, 1.5, print.ink));
    case 'check':
      return tiled(path, 4, 4, bar(0, 1, 4, 2, print.ink, 0.45) + bar(1, 0, 2, 4, print.ink, 0.45));
    case 'dots':
      return tiled(
        path,
        6,
        6,
        oval(1.5, 1.5, 0.6, 0.6, print.ink) + oval(4.5, 4.5, 0.6, 0.6, print.ink),
      );
    case 'floral':
      return tiled(path, 16, 16, floralTile(print.ink));
    case 'blockprint':
      return tiled(path, 8, 10, blockprintTile(print.ink));
    default:
      return '';
  }
}

/** The part of a print that sits once on the chest. */
export function chestMotif(print?: Print): string {
  switch (print?.kind) {
    case 'text':
      return lettering(print.text, print.ink, 20, 26) + stroke('M-13 28H13', print.ink, 0.5);
    case 'sunset':
      return sunset() + lettering(print.text, print.ink, 31.8, 16);
    case 'lemons':
      return lemons() + lettering(print.text, print.ink, 32, 18);
    default:
      return '';
  }
}
