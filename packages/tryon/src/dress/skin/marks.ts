/**
 * A muscle, a bone or a hollow on the front of a limb. It lies `at` a position along the limb and
 * across it (-1 at the inner edge, 1 at the outer), and fades over `size` in the same two units.
 */
export interface Mark {
  at: [number, number];
  size: [number, number];
  /** How far it moves outwards for each unit down the limb. */
  slant?: number;
  /** In radii of the limb: how far it stands out. */
  height?: number;
  /** The share of light that it loses, whatever the light's direction. */
  shade?: number;
  /** How much redder its skin is. */
  flush?: number;
}

export const ARM_MARKS: Mark[] = [
  // The deltoid, and the dip below it.
  { at: [0.14, 0.25], size: [0.22, 0.65], slant: 0.6, height: 0.1, flush: 0.2 },
  { at: [0.42, 0.2], size: [0.1, 0.4], slant: 3, height: -0.03, shade: 0.025 },
  // The shoulder is nearest to the light.
  { at: [0.05, 0.2], size: [0.22, 0.9], shade: -0.1 },
  // The biceps, and the groove between it and the triceps.
  { at: [0.66, -0.1], size: [0.22, 0.5], height: 0.05, flush: -0.4 },
  { at: [0.76, 0.55], size: [0.2, 0.2], slant: -0.8, height: -0.04, shade: 0.08, flush: 0.4 },
  // The elbow's pit, crease and point.
  { at: [0.97, -0.15], size: [0.08, 0.4], height: -0.12, shade: 0.16, flush: -0.6 },
  { at: [1, -0.25], size: [0.014, 0.42], slant: -9, shade: 0.28 },
  { at: [1.02, 0.9], size: [0.11, 0.45], shade: 0.27, flush: 1.8 },
  // The skin all round the elbow is darker and redder.
  { at: [1, 0], size: [0.13, 3], shade: 0.1, flush: 1 },
  // The forearm's two bundles, the groove between them, and the wrist bone.
  { at: [1.18, 0.35], size: [0.18, 0.42], slant: -1.2, height: 0.14 },
  { at: [1.28, -0.5], size: [0.22, 0.4], height: 0.07, shade: -0.06, flush: -1 },
  { at: [1.6, 0.45], size: [0.25, 0.25], slant: -0.7, height: -0.05, shade: 0.1, flush: 0.3 },
  { at: [1.96, 0.5], size: [0.045, 0.3], height: 0.07, flush: 0.4 },
  // The back of the forearm has seen more sun.
  { at: [1.5, 0.7], size: [0.4, 0.7], shade: 0.1 },
];

export const LEG_MARKS: Mark[] = [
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
];
