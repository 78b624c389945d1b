import { expect, test } from 'vitest';
import { useShop } from '../../../__tests__/support/shop.ts';

const shop = useShop();
const head = (file) => fetch(`${shop.sandbox.url}/live/pose/${file}`, { method: 'HEAD' });

test.each([
  ['pose.js', 'javascript'],
  ['pose_solution_simd_wasm_bin.wasm', 'application/wasm'],
])('serves %s with the type that a browser insists on', async (file, type) => {
  const { status, headers } = await head(file);
  expect(status).toBe(200);
  expect(headers.get('content-type')).toContain(type);
});

test.each([
  'package.json',
  'pose_landmark_heavy.tflite',
  '..%2Fselfie_segmentation%2Fpackage.json',
])('does not serve %s', async (file) => expect((await head(file)).status).toBe(404));
