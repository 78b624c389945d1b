import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { z } from 'zod';
import { notFound } from '../../platform/errors.ts';
import type { Feature } from '../../platform/feature.ts';

const POSE_FOLDER = dirname(createRequire(import.meta.url).resolve('@mediapipe/pose'));

/** What the lightest pose model needs in a browser, with or without SIMD. */
const POSE_FILES = new Set([
  'pose.js',
  'pose_landmark_lite.tflite',
  'pose_solution_packed_assets.data',
  'pose_solution_packed_assets_loader.js',
  'pose_solution_simd_wasm_bin.js',
  'pose_solution_simd_wasm_bin.wasm',
  'pose_solution_wasm_bin.js',
  'pose_solution_wasm_bin.wasm',
  'pose_web.binarypb',
]);

/** Live try-on in a browser fetches its pose detector from here, and so from no third party. */
export const liveFeature: Feature = {
  routes(api) {
    api.get(
      '/live/pose/:file',
      { config: { access: 'public' }, schema: { params: z.object({ file: z.string() }) } },
      ({ params: { file } }, reply) => {
        if (!POSE_FILES.has(file)) throw notFound('file');
        return reply.sendFile(file, POSE_FOLDER, { maxAge: '1d' });
      },
    );
  },
};
