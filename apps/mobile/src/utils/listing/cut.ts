import {
  type GarmentCut,
  type GarmentInput,
  hangsFromShoulders,
  USUAL_CUT,
} from '@ar-clothing/contract';

export const CUT_LABELS: Record<GarmentCut[keyof GarmentCut], string> = {
  top: 'Top',
  dress: 'Dress',
  trousers: 'Trousers',
  skirt: 'Skirt',
  none: 'None',
  short: 'Short',
  three_quarter: '¾',
  long: 'Long',
  waist: 'Waist',
  hip: 'Hip',
  thigh: 'Thigh',
  knee: 'Knee',
  calf: 'Calf',
  ankle: 'Ankle',
};

/** The retailer's choices, with the engine's suggestions for the others once it has read this kind. */
export function cutOnShow(chosen: Partial<GarmentCut>, read: GarmentCut | undefined): GarmentCut {
  const kind = chosen.kind ?? read?.kind ?? 'top';
  const { sleeve, length } = read?.kind === kind ? read : USUAL_CUT[kind];
  return { kind, sleeve: chosen.sleeve ?? sleeve, length: chosen.length ?? length };
}

/** Another kind has other lengths and points, so the engine suggests those again. */
export function withChoice(
  value: GarmentInput,
  shown: GarmentCut,
  { kind = shown.kind, ...choice }: Partial<GarmentCut>,
): GarmentInput {
  if (kind === shown.kind) return { ...value, kind, ...choice };
  const staysUpper = hangsFromShoulders(kind) && hangsFromShoulders(shown.kind);
  return staysUpper
    ? { ...value, kind, length: undefined }
    : { imageKey: value.imageKey, kind, corrections: { ...value.corrections, points: undefined } };
}

export function describeCut({ kind, sleeve, length }: GarmentCut): string {
  const sleeves = sleeve === 'none' ? 'no sleeves' : `${CUT_LABELS[sleeve].toLowerCase()} sleeves`;
  const parts = [CUT_LABELS[kind], hangsFromShoulders(kind) && sleeves, `to the ${length}`];
  return parts.filter(Boolean).join(' · ');
}
