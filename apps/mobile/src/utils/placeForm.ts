import {
  addressSchema,
  isRealPosition,
  type Place,
  positionShape,
  toAsciiDigits,
} from '@ar-clothing/contract';
import { contractRule, textRule } from './validation';

export type PlaceValues = Record<keyof Place, string>;

/** NaN unless the text is one decimal number. A comma is taken as the decimal mark. */
function parseCoordinate(typed = '') {
  const text = toAsciiDigits(typed).replace(/[\s°]/g, '').replace('−', '-').replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : NaN;
}

const coordinateRule = (axis: 'lat' | 'lng', example: string) =>
  textRule((text) => {
    const schema = positionShape[axis];
    if (schema.safeParse(parseCoordinate(text)).success) return undefined;
    return `Enter a number from ${schema.minValue} to ${schema.maxValue}, like ${example}`;
  });

const positionOf = ({ lat, lng }: Partial<PlaceValues>) => ({
  lat: parseCoordinate(lat),
  lng: parseCoordinate(lng),
});

export const placeRules = {
  line1: contractRule(addressSchema.shape.line1, 'Enter the street address'),
  city: contractRule(addressSchema.shape.city, 'Enter the city'),
  lat: coordinateRule('lat', '31.5204').test(
    'real',
    '0, 0 is not a real location',
    (_lat, { parent }) => isRealPosition(positionOf(parent)),
  ),
  lng: coordinateRule('lng', '74.3587'),
};

export const toPlaceValues = (place?: {
  [Key in keyof Place]: Place[Key] | null;
}): PlaceValues => ({
  line1: place?.line1 ?? '',
  city: place?.city ?? '',
  lat: String(place?.lat ?? ''),
  lng: String(place?.lng ?? ''),
});

export const toPlace = (values: PlaceValues): Place => ({
  line1: values.line1,
  city: values.city,
  ...positionOf(values),
});

export const isBlankPlace = ({ line1, city, lat, lng }: Partial<PlaceValues>) =>
  [line1, city, lat, lng].every((text) => !text?.trim());

type WrittenAddress = Record<'line1' | 'city' | 'postcode', string | null | undefined>;

export const addressLine = ({ line1, city, postcode }: Partial<WrittenAddress>) =>
  [line1, city, postcode].filter(Boolean).join(', ');
