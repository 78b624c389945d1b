import { Panel, type Garment } from '../../garment/types.ts';

/** Adds a bilinear sample to `sum`: red, green, blue and alpha. Beyond the texture it is clear. */
export function addSample({ texture }: Garment, u: number, v: number, sum: Float32Array): void {
  const { width, height, data } = texture;
  const x = u < 0 ? 0 : u > width - 1.001 ? width - 1.001 : u;
  const y = v < 0 ? 0 : v > height - 1.001 ? height - 1.001 : v;
  const right = x - (x | 0);
  const down = y - (y | 0);
  const i = 4 * ((y | 0) * width + (x | 0));
  const j = i + 4 * width;
  const d = right * down;
  const b = right - d;
  const c = down - d;
  const a = 1 - right - c;
  sum[0] += a * data[i] + b * data[i + 4] + c * data[j] + d * data[j + 4];
  sum[1] += a * data[i + 1] + b * data[i + 5] + c * data[j + 1] + d * data[j + 5];
  sum[2] += a * data[i + 2] + b * data[i + 6] + c * data[j + 2] + d * data[j + 6];
  if (Math.abs(u - x) + Math.abs(v - y) > 1) return;
  sum[3] += a * data[i + 3] + b * data[i + 7] + c * data[j + 3] + d * data[j + 7];
}

function panelAt({ panels: { width, height, data } }: Garment, u: number, v: number): number {
  const x = (u + 0.5) | 0;
  const y = (v + 0.5) | 0;
  return x < 0 || y < 0 || x >= width || y >= height ? Panel.None : data[y * width + x];
}

/** 1 on the panel and on its soft rim, fading to 0 within `reach` on a neighbouring panel. */
export function shareOfPanel(garment: Garment, panel: number, u: number, v: number, reach: number) {
  const here = panelAt(garment, u, v);
  if (here === panel) return 1;
  let near = 0;
  for (let third = 3; third > 0; third--, near++) {
    const step = (reach * third) / 3;
    const touches =
      panelAt(garment, u - step, v) === panel ||
      panelAt(garment, u + step, v) === panel ||
      panelAt(garment, u, v - step) === panel ||
      panelAt(garment, u, v + step) === panel;
    if (!touches) break;
  }
  return here === Panel.None ? Math.min(near, 1) : near / 3;
}
