import { GarmentRefusal } from './tracing.ts';

const RETAKE =
  'Lay the garment flat and upright, front up, on a plain ground of another colour, and photograph all of it from above.';

const REASONS = {
  unreadable: 'This file could not be read as a picture. Save it again as a JPEG or PNG.',
  empty: `No garment could be found in this picture. ${RETAKE}`,
  small:
    'The garment is too small in this picture. Take it again from closer, so that the garment fills the frame.',
  uncut: `The garment could not be told apart from what lies behind it. ${RETAKE}`,
  shapeless: `This does not have the outline of the kind of garment chosen. Check the kind, sleeve and length. ${RETAKE}`,
  upsideDown:
    'The garment seems to be upside down. Turn the picture upright, with the neck at the top.',
  sleeves:
    'The sleeves in this picture do not match the sleeve length chosen. Check the sleeve choice, or take the picture again, upright, with both sleeves laid out beside the body.',
  worn: `This picture shows a person. Try-on needs the garment alone. ${RETAKE}`,
} as const;

export const unusable = (reason: keyof typeof REASONS): GarmentRefusal =>
  new GarmentRefusal({ remedy: 'picture', message: REASONS[reason] });
