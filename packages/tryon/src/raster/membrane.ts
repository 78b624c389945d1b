import type { Field, Mask } from './types.ts';

/** Each sweep overshoots by this factor, which settles a wide membrane far sooner. */
const OVERSHOOT = 1.75;
/** Sweeps, for each cell of its reach. */
const SWEEPS_PER_CELL = 3;

/**
 * Stretches each field's values from the `pinned` cells over the `free` ones, as smoothly as can be,
 * in place. They sag back to 0 over about `reach` cells, and do not cross cells that are neither.
 */
export function stretchMembrane(fields: Field[], pinned: Mask, free: Mask, reach: number): void {
  const { width } = free;
  const cells: number[] = [];
  const shares: number[] = [];
  const isOn = (i: number) => Number(pinned.data[i] > 0 || free.data[i] > 0);
  for (let i = width; i < free.data.length - width; i++) {
    if (!free.data[i] || pinned.data[i]) continue;
    cells.push(i);
    shares.push(1 / (isOn(i - 1) + isOn(i + 1) + isOn(i - width) + isOn(i + width) + reach ** -2));
  }
  for (const { data } of fields) {
    for (let sweep = 0; sweep < SWEEPS_PER_CELL * reach; sweep++) {
      for (let k = 0; k < cells.length; k++) {
        const i = cells[k];
        const around = data[i - 1] + data[i + 1] + data[i - width] + data[i + width];
        data[i] += OVERSHOOT * (around * shares[k] - data[i]);
      }
    }
  }
}
