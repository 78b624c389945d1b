/** What makes a picture a rough preview, the most telling first. Another photo would do better. */
export const PHOTO_ADVICE = [
  'side_on',
  'in_the_way',
  'loose_clothes',
  'too_far',
  'unclear',
] as const;

/** The garment would show limbs that the photo covers. They stay covered unless `bare` is asked for. */
export const COVER_ADVICE = ['covered_arms', 'covered_legs'] as const;

export const ADVICE = [...PHOTO_ADVICE, ...COVER_ADVICE] as const;
export type Advice = (typeof ADVICE)[number];

/** Why a job ended in `body_not_visible`. */
export const REFUSAL_REASONS = ['no_shoulders', 'no_hips', 'back_view', 'hard_pose'] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];
