import type { Anatomy } from './anatomy.ts';

/** Where a leg is narrowest. */
export const ANKLE = 1.88;

export const LEG: Anatomy = {
  at: [0, 0.5, 0.78, 0.9, 1, 1.1, 1.2, 1.3, 1.43, 1.55, 1.7, 1.86, 1.96, 2],
  outer: [
    0.29, 0.238, 0.195, 0.17, 0.16, 0.158, 0.172, 0.18, 0.17, 0.146, 0.113, 0.091, 0.099, 0.104,
  ],
  inner: [
    0.26, 0.225, 0.19, 0.183, 0.174, 0.144, 0.146, 0.162, 0.163, 0.132, 0.1, 0.086, 0.102, 0.106,
  ],
  marks: [
    // The thigh's two muscles, and the dip between them and the knee.
    { at: [0.6, 0.3], size: [0.22, 0.5], height: 0.05, shade: -0.12 },
    { at: [0.8, -0.45], size: [0.1, 0.4], height: 0.07, flush: -0.3 },
    { at: [0.88, 0.2], size: [0.04, 0.4], slant: -5, shade: 0.12 },
    // A knee is darker and redder than the rest, with hollows beside its cap and folds across it.
    { at: [1, 0], size: [0.1, 0.9], shade: 0.14, flush: 2.2 },
    { at: [0.98, 0.08], size: [0.045, 0.36], height: 0.025, shade: -0.14 },
    { at: [0.96, 0.6], size: [0.09, 0.17], slant: -1.5, shade: 0.18 },
    { at: [1.01, -0.45], size: [0.06, 0.17], slant: 4, shade: 0.24 },
    { at: [0.93, 0], size: [0.012, 0.35], shade: 0.1 },
    { at: [1.06, 0.15], size: [0.02, 0.42], slant: -6, shade: 0.2, flush: 0.4 },
    { at: [1.14, 0.05], size: [0.035, 0.25], height: 0.015, shade: -0.06 },
    { at: [1.15, -0.65], size: [0.07, 0.3], slant: 2, shade: 0.24 },
    // The shin bone, the muscle outside it, the calf inside it, and the hollow below the calf.
    { at: [1.5, 0], size: [0.32, 0.25], slant: -0.3, height: 0.05, shade: -0.22, flush: -0.8 },
    { at: [1.45, 0.6], size: [0.25, 0.2], slant: -0.6, shade: 0.18, flush: 0.6 },
    { at: [1.34, -0.62], size: [0.12, 0.3], height: 0.06 },
    { at: [1.53, -0.5], size: [0.14, 0.26], slant: -1.8, shade: 0.28 },
    // The ankle bones, and the hollows beside the tendon between them.
    { at: [2, -0.7], size: [0.04, 0.3], height: 0.06, flush: 0.5 },
    { at: [2.03, 0.7], size: [0.04, 0.3], height: 0.06, flush: 0.5 },
    { at: [1.93, 0.4], size: [0.1, 0.2], shade: 0.12 },
    // Less light reaches the inside of the leg.
    { at: [0.9, -1], size: [0.8, 0.55], shade: 0.2 },
    // Legs are less ruddy than the face that gives them their tone.
    { at: [1.2, 0], size: [4, 9], flush: -0.6 },
  ],
};
