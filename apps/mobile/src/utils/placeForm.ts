import { addressSchema, type MaybePosition, positionOf } from '@ar-clothing/contract';
import { readPosition, writePosition } from './readPosition';
import { contractRule, textRule } from './validation';

export type PlaceValues = Record<'line1' | 'city' | 'location', string>;

/** Without `whenUnlocated`, the location may stay empty. */
export const placeRules = (whenUnlocated?: string) => ({
  line1: contractRule(addressSchema.shape.line1, 'Enter the street address'),
  city: contractRule(addressSchema.shape.city, 'Enter the city'),
  location: textRule((text) => (text.trim() ? readPosition(text).problem : whenUnlocated)),
});

type SavedPlace = MaybePosition & { line1: string | null; city: string | null };

export function toPlaceValues(place?: SavedPlace): PlaceValues {
  const position = place && positionOf(place);
  return {
    line1: place?.line1 ?? '',
    city: place?.city ?? '',
    location: position ? writePosition(position) : '',
  };
}

export const isBlankPlace = ({ line1, city, location }: Partial<PlaceValues>) =>
  [line1, city, location].every((text) => !text?.trim());

type WrittenAddress = Record<'line1' | 'city' | 'postcode', string | null | undefined>;

export const addressLine = ({ line1, city, postcode }: Partial<WrittenAddress>) =>
  [line1, city, postcode].filter(Boolean).join(', ');
