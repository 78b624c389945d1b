import { add, type Point, scale, subtract, turned, unit } from '../../geometry/point.ts';
import { median } from '../../geometry/series.ts';
import { colourDistance, type Lab, rgbToLab } from '../../raster/lab.ts';
import { indexAt } from '../../raster/resample.ts';
import type { Flat } from '../cutout/straighten.ts';

/** A neckband is between these many chests wide. */
const WIDTH = { least: 0.035, most: 0.2 };
/** Colours are sampled this many pixels from an edge, clear of its blur. */
const CLEAR = 4;
/** In Lab: a band differs from the front by the first, and from itself by less than the second. */
const CONTRAST = 35;
const SAME = 20;
/** This share of the line has the band's colour beside it, and its width to within the second share. */
const MOST_OF = 0.75;
const EVEN = 0.35;
/** So many points at each end of the line lie too near the outline to be measured. */
const ENDS = 5;
/** Above a band there are at least this many band widths of inside back. Less is the opening's shade. */
const OPENING = 1.3;

/**
 * The seam beneath a contrasting neckband is a clearer edge than the opening. If such a band lies
 * along the inside of the line, gives the band's own edge.
 */
export function aboveNeckband(line: Point[], { picture, mask }: Flat, chest: number): Point[] {
  const inwards = line.map((p, i) => unit(turned(subtract(line[i - 1] ?? p, line[i + 1] ?? p))));
  const moved = (i: number, by: number) => add(line[i], scale(inwards[i], by));
  const colourAt = (i: number, by: number) => {
    const [red, green, blue] = picture.data.subarray(4 * indexAt(picture, moved(i, by)));
    return rgbToLab([red, green, blue]);
  };
  const measured = [...line.keys()].slice(ENDS, -ENDS);
  const usualAt = (by: number): Lab => {
    const colours = measured.map((i) => colourAt(i, by));
    const usual = (channel: number) => median(colours.map((colour) => colour[channel]));
    return [usual(0), usual(1), usual(2)];
  };
  const band = usualAt(CLEAR);
  if (colourDistance(band, usualAt(-CLEAR)) < CONTRAST) return line;

  const widths = measured.map((i) => {
    let width = CLEAR;
    while (width < chest && colourDistance(colourAt(i, width), band) < SAME) width++;
    return width;
  });
  const width = median(widths);
  const even = widths.filter((each) => Math.abs(each - width) < EVEN * width);
  const isBand =
    width > Math.max(CLEAR, WIDTH.least * chest) &&
    width < WIDTH.most * chest &&
    even.length > MOST_OF * widths.length;

  const middle = line.length >> 1;
  const hasOpening = mask.data[indexAt(mask, moved(middle, (1 + OPENING) * width))] > 0;
  if (!isBand || !hasOpening) return line;
  // Round the point of a V, the moved points cross over.
  const edge = line.map((_, i) => moved(i, width - 1));
  const isPast = ({ x }: Point, i: number) => (i - middle) * (x - edge[middle].x) < 0;
  return edge.map((p, i) => (isPast(p, i) ? edge[middle] : p));
}
