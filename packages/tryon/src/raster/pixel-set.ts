import { type Point, point } from '../geometry/point.ts';
import { type Box, boxAround } from './box.ts';
import { newMask } from './create.ts';
import { paintRuns, type Run, runsOf } from './runs.ts';
import type { Mask, Size } from './types.ts';

/** Sets the bits on both sides of each that is set, in place. */
function widenRow(words: Int32Array, first: number, last: number, inFrame: number): void {
  let before = 0;
  let word = words[first];
  for (let i = first; i < last; i++) {
    const after = words[i + 1];
    words[i] = word | (word << 1) | (before >>> 31) | (word >>> 1) | (after << 31);
    before = word;
    word = after;
  }
  words[last] = (word | (word << 1) | (before >>> 31) | (word >>> 1)) & inFrame;
}

function orInto(
  target: Int32Array,
  source: Int32Array,
  from: number,
  to: number,
  shift: number,
): void {
  for (let i = from; i < to; i++) target[i + shift] |= source[i];
}

/** Some of a picture's pixels, a bit to each, so that whole sets are combined 32 pixels at a time. */
export class PixelSet implements Size {
  readonly width: number;
  readonly height: number;
  /** Words to a row. The last of them always has bits to spare, which stay clear. */
  private readonly stride: number;
  private readonly words: Int32Array;

  constructor({ width, height }: Size, runs: readonly Run[] = []) {
    this.width = width;
    this.height = height;
    this.stride = (width >> 5) + 1;
    this.words = new Int32Array(this.stride * height);
    for (const { y, from, to } of runs) this.addRun(y, from, to);
  }

  /** The pixels that are at least half covered. */
  static of(mask: Mask): PixelSet {
    return new PixelSet(mask, runsOf(mask));
  }

  has({ x, y }: Point): boolean {
    const [column, row] = [Math.round(x), Math.round(y)];
    if (column < 0 || column >= this.width) return false;
    return ((this.words[row * this.stride + (column >> 5)] >>> column) & 1) === 1;
  }

  /** Whether it has any pixel of a run. */
  meets({ y, from, to }: Run): boolean {
    const [first, last] = [y * this.stride + (from >> 5), y * this.stride + ((to - 1) >> 5)];
    for (let at = first; at <= last; at++) {
      const bits =
        (at === first ? -1 << from : -1) & (at === last ? -1 >>> (31 - ((to - 1) & 31)) : -1);
      if (this.words[at] & bits) return true;
    }
    return false;
  }

  /** Adds a row's pixels from one place up to another, in place, as far as they are in frame. */
  addRun(y: number, start: number, end: number): this {
    const from = Math.max(0, Math.ceil(start));
    const last = Math.min(this.width, Math.ceil(end)) - 1;
    if (y < 0 || y >= this.height || !(from <= last)) return this;
    let bits = -1 << from;
    let at = y * this.stride + (from >> 5);
    for (const end = y * this.stride + (last >> 5); at < end; at++, bits = -1)
      this.words[at] |= bits;
    this.words[at] |= bits & (-1 >>> (31 - (last & 31)));
    return this;
  }

  /** In place. */
  addDisc({ x, y }: Point, radius: number): this {
    for (let row = Math.ceil(y - radius); row <= y + radius; row++) {
      const half = Math.sqrt(radius * radius - (row - y) ** 2);
      this.addRun(row, x - half, x + half);
    }
    return this;
  }

  /** In place. */
  addPolygon(corners: readonly Point[]): this {
    const crossings: number[][] = [];
    corners.forEach((a, i) => {
      const b = corners[(i + 1) % corners.length];
      const end = Math.min(this.height, Math.max(a.y, b.y));
      for (let y = Math.max(0, Math.ceil(Math.min(a.y, b.y))); y < end; y++)
        (crossings[y] ??= []).push(a.x + ((b.x - a.x) * (y - a.y)) / (b.y - a.y));
    });
    crossings.forEach((xs, y) => {
      xs.sort((a, b) => a - b);
      for (let i = 1; i < xs.length; i += 2) this.addRun(y, xs[i - 1], xs[i]);
    });
    return this;
  }

  or(...others: PixelSet[]): PixelSet {
    const result = new PixelSet(this);
    const { words } = result;
    words.set(this.words);
    for (const other of others) orInto(words, other.words, 0, words.length, 0);
    return result;
  }

  and({ words: other }: PixelSet): PixelSet {
    const result = this.or();
    const { words } = result;
    for (let i = 0; i < words.length; i++) words[i] &= other[i];
    return result;
  }

  minus({ words: other }: PixelSet): PixelSet {
    const result = this.or();
    const { words } = result;
    for (let i = 0; i < words.length; i++) words[i] &= ~other[i];
    return result;
  }

  inverse(): PixelSet {
    const all = new PixelSet(this);
    for (let y = 0; y < this.height; y++) all.addRun(y, 0, this.width);
    return all.minus(this);
  }

  /** Grown by a disc. */
  grown(radius: number): PixelSet {
    const { stride, width } = this;
    const result = new PixelSet(this);
    const [words, wide] = [result.words, this.words.slice()];
    const inFrame = ~(-1 << width);
    // Only the rows that hold something are worked on.
    let [first, end] = [0, wide.length];
    while (first < end && wide[first] === 0) first++;
    while (end > first && wide[end - 1] === 0) end--;
    first -= first % stride;
    end = stride * Math.ceil(end / stride);
    for (let rows = Math.floor(radius), reach = 0; rows >= 0; rows--) {
      for (; reach + 1 <= Math.sqrt(radius * radius - rows * rows); reach++) {
        for (let row = first; row < end; row += stride)
          widenRow(wide, row, row + stride - 1, inFrame);
      }
      orInto(words, wide, Math.max(first, rows * stride), end, -rows * stride);
      if (rows > 0)
        orInto(words, wide, first, Math.min(end, wide.length - rows * stride), rows * stride);
    }
    return result;
  }

  /** Shrunk by a disc. The frame's edge does not eat into it. */
  shrunk(radius: number): PixelSet {
    return this.minus(this.inverse().grown(radius));
  }

  /** In reading order. */
  runs(): Run[] {
    const { words, stride } = this;
    const runs: Run[] = [];
    for (let y = 0, i = 0; y < this.height; y++) {
      for (let left = 0, from = -1; left < 32 * stride; left += 32, i++) {
        // A bit is set wherever a pixel differs from the one before it.
        let changes = words[i] ^ ((words[i] << 1) | (from < 0 ? 0 : 1));
        for (; changes !== 0; changes &= changes - 1) {
          const x = left + 31 - Math.clz32(changes & -changes);
          if (from >= 0) runs.push({ y, from, to: x });
          from = from < 0 ? x : -1;
        }
      }
    }
    return runs;
  }

  each(visit: (index: number, x: number, y: number) => void): void {
    for (const { y, from, to } of this.runs())
      for (let x = from, i = y * this.width + from; x < to; x++, i++) visit(i, x, y);
  }

  count(): number {
    return this.runs().reduce((sum, { from, to }) => sum + to - from, 0);
  }

  bounds(margin = 0): Box | undefined {
    const runs = this.runs();
    if (runs.length === 0) return undefined;
    const left = runs.reduce((least, { from }) => Math.min(least, from), Infinity);
    const right = runs.reduce((most, { to }) => Math.max(most, to - 1), 0);
    return boxAround([point(left, runs[0].y), point(right, runs[runs.length - 1].y)], margin, this);
  }

  toMask(): Mask {
    return paintRuns(newMask(this), this.runs());
  }
}
