import type { Random } from '../shared/random.ts';

/** Red, green and blue, from 0 to 255. */
export type Colour = number[];

const tinted = (random: Random, level: number, tint: number): Colour =>
  [0, 1, 2].map(() => level * random.between(1 - tint, 1 + tint));

export const paleColour = (random: Random): Colour =>
  tinted(random, random.between(205, 250), random.pick([0.005, 0.02, 0.06]));

export const darkColour = (random: Random): Colour => tinted(random, random.between(12, 42), 0.15);

export const hairColour = (random: Random): Colour => {
  const level = random.pick([25, 45, 80, 160]) * random.between(0.8, 1.2);
  return [level, 0.75 * level, 0.55 * level];
};

export const anyColour = (random: Random): Colour =>
  random.pick([
    paleColour(random),
    darkColour(random),
    tinted(random, random.between(60, 200), 0.2),
    tinted(random, random.between(60, 150), 0.75),
    tinted(random, random.between(60, 150), 0.75),
  ]);
