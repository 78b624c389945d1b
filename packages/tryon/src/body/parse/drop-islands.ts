import { findComponents, keepComponents } from '../../raster/components.ts';
import { invert, maskOfLabels } from '../../raster/create.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { Material, MATERIALS, UNDECIDED } from './material.ts';
import type { Scene } from './scene.ts';

/** Patches smaller than this, in square spans, take the material round them. */
const LEAST_AREA = { any: 0.0015, unsupported: 0.03 };

/** Gives each pixel with the label `open` the nearest other label, in place. */
export function growInto({ width, data }: Mask, open: number): void {
  const neighbours = (i: number) => [
    i % width ? i - 1 : i,
    (i + 1) % width ? i + 1 : i,
    i - width,
    i + width,
  ];
  const queue: number[] = [];
  for (let i = 0; i < data.length; i++) {
    if (data[i] === open) queue.push(...neighbours(i).filter((j) => (data[j] ?? open) !== open));
  }
  for (const from of queue) {
    for (const to of neighbours(from)) {
      if (data[to] !== open) continue;
      data[to] = data[from];
      queue.push(to);
    }
  }
}

/** Removes specks, prints that passed for skin or hair, and whatever is not joined to the person. */
export function dropIslands({ span }: Scene, labels: Mask, claims: Field[]): void {
  const { data } = labels;
  const person = keepComponents(
    invert(maskOfLabels(labels, Material.Background)),
    ({ area }, largest) => area > 0.02 * largest,
  );
  for (let i = 0; i < data.length; i++) if (!person.data[i]) data[i] = Material.Background;

  for (const material of MATERIALS) {
    const { ids, parts } = findComponents(maskOfLabels(labels, material));
    const claimed = new Int32Array(parts.length + 1);
    for (let i = 0; i < data.length; i++) if (claims[material].data[i] > 0) claimed[ids[i]]++;
    const isDropped = [
      false,
      ...parts.map(({ id, area }) => {
        const isSupported = material === Material.Background || claimed[id] > 0.1 * area;
        return area < LEAST_AREA[isSupported ? 'any' : 'unsupported'] * span * span;
      }),
    ];
    for (let i = 0; i < data.length; i++) if (isDropped[ids[i]]) data[i] = UNDECIDED;
  }
  growInto(labels, UNDECIDED);
}
