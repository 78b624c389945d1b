import { isRealPosition, type Position, positionShape, toAsciiDigits } from '@ar-clothing/contract';

const NUMBER = String.raw`([+-]?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${NUMBER},[+ ]?${NUMBER}`;

/** Where map links keep a position. The pin comes before the middle of the view. */
const IN_LINKS = [
  String.raw`.*!3d${NUMBER}!4d${NUMBER}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}`,
  String.raw`[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  String.raw`(?:^geo:|/place/|/search/|[?&]ll=)${PAIR}`,
  String.raw`/maps/(?!dir/)(?:.*/)?@${PAIR}`,
  String.raw`#map=\d+/${NUMBER}/${NUMBER}`,
].map((source) => new RegExp(source));

/** Degrees, perhaps with minutes, seconds and a compass point. */
const angle = (points: string) =>
  String.raw`([+-]?\d{1,3}(?:[.,]\d+)?)(?: ?[°o] ?(?:([\d.]+)' ?(?:([\d.]+)(?:"|''))?)?)?(?: ?([${points}]))?`;
const WRITTEN = new RegExp(
  String.raw`^\(? ?${angle('NS')}(?: ?[,;،] ?| )${angle('EW')} ?\)?$`,
  'i',
);

function toDegrees([degrees, minutes = '0', seconds = '0', point = '']: string[]) {
  const size =
    Math.abs(Number(degrees.replace(',', '.'))) + Number(minutes) / 60 + Number(seconds) / 3600;
  return degrees.startsWith('-') || /[SW]/i.test(point) ? -size : size;
}

function fromLink(link: string): Position | undefined {
  const text = link.replace(/%2c/gi, ',').replace(/%20|%2b/gi, '+');
  const found = IN_LINKS.map((pattern) => pattern.exec(text)).find(Boolean);
  return found ? { lat: Number(found[1]), lng: Number(found[2]) } : undefined;
}

function fromWriting(text: string): Position | undefined {
  // "31,52" is more likely one number with a decimal comma than two.
  const found = /^[+-]?\d+,\d+$/.test(text) ? null : WRITTEN.exec(text);
  return found ? { lat: toDegrees(found.slice(1, 5)), lng: toDegrees(found.slice(5)) } : undefined;
}

/** Reads coordinates, or a map link that holds them, or says why it cannot. */
export function readPosition(pasted: string): { position?: Position; problem?: string } {
  const text = toAsciiDigits(pasted)
    .replace(/−/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/”/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
  const link = /(?:https?:\/\/|geo:)\S+/.exec(text)?.[0];
  const position = link ? fromLink(link) : fromWriting(text);
  if (!position) {
    return {
      problem: link
        ? 'That link holds no coordinates. Open it, hold the pin, and copy the two numbers.'
        : 'Paste a map link, or two numbers like 31.5204, 74.3587',
    };
  }
  const { lat, lng } = positionShape;
  const isOnEarth = lat.safeParse(position.lat).success && lng.safeParse(position.lng).success;
  return isOnEarth && isRealPosition(position)
    ? { position }
    : { problem: 'That is not a real location' };
}

export const writePosition = ({ lat, lng }: Position) => `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
