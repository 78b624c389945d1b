import type { GarmentConcern, GarmentCut, GarmentKind, Sleeve } from '@ar-clothing/contract';

const RETAKE = 'lay the garment flat on a plain ground of another colour, and photograph all of it';

const concern = (remedy: GarmentConcern['remedy'], message: string): GarmentConcern => ({
  remedy,
  message,
});

/** What a retailer is told about a try-on image. */
export const CONCERNS = {
  unreadable: concern(
    'picture',
    'This file could not be read as a picture. Save it again as a JPEG or PNG.',
  ),
  tiny: concern(
    'picture',
    'This picture has too few pixels for try-on. Use one that is at least 400 pixels wide.',
  ),
  empty: concern('picture', `No garment was found in this picture. For try-on, ${RETAKE}.`),
  small: concern(
    'picture',
    'The garment is too small in this picture. Take it again from closer, so that it fills the frame.',
  ),
  worn: concern(
    'cutout',
    'This picture seems to show a person, and try-on needs the garment alone. If it is a mannequin, crop its head away.',
  ),
  shapeless: concern(
    'cutout',
    `The garment’s shape could not be made out. Turn it upright and drag each point to its place, or ${RETAKE}.`,
  ),
  sleeveless: concern(
    'sleeve',
    'A sleeve could not be found. Check “Sleeves” and that the picture is upright, or drag the armpit and cuff points to the sleeve.',
  ),
  kind: concern('kind', 'It is hard to tell what this garment is. Check “Kind of garment”.'),
  length: concern(
    'length',
    'The garment’s proportions do not match the length chosen. Check “Length”, and the hem points.',
  ),
  outline: concern(
    'cutout',
    'In places the garment is hard to tell from what lies round it. Check that all of it is kept, and nothing else.',
  ),
  points: concern(
    'cutout',
    'The garment’s shape is hard to make out. Check that each point is in its place.',
  ),
  lopsided: concern(
    'cutout',
    'The garment’s two sides differ. Check that both are whole, and that nothing else is kept.',
  ),
  cutOff: concern(
    'picture',
    'Part of the garment is outside the picture. Check the preview, or use a picture that shows all of it.',
  ),
} as const;

const KINDS: Record<GarmentKind, string> = {
  top: 'a top',
  dress: 'a dress',
  trousers: 'trousers or shorts',
  skirt: 'a skirt',
};
const SLEEVES: Record<Sleeve, string> = {
  none: 'no sleeves',
  short: 'short sleeves',
  three_quarter: 'three-quarter sleeves',
  long: 'long sleeves',
};

export const otherKind = (seen: GarmentCut, chosen: GarmentCut): GarmentConcern =>
  concern(
    'kind',
    `This looks like ${KINDS[seen.kind]}, not ${KINDS[chosen.kind]}. Check “Kind of garment”, and that the picture is upright.`,
  );

export const otherSleeves = (seen: GarmentCut, chosen: GarmentCut): GarmentConcern =>
  concern(
    'sleeve',
    `This seems to have ${SLEEVES[seen.sleeve]}, but ${SLEEVES[chosen.sleeve]} are chosen. Check “Sleeves”.`,
  );
