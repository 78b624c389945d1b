import {
  GARMENT_KINDS,
  GARMENT_POINTS,
  type GarmentCut,
  type GarmentPoints,
  LENGTHS,
  SLEEVES,
} from '@ar-clothing/contract';
import type { OnnxTensors } from '../../packages/tryon/src/models/onnx.ts';

/** The right answers to each choice. Any is right for one that is left out. */
export type Choices = { [Name in keyof GarmentCut]?: readonly GarmentCut[Name][] };

const tensorOf = (values: number[]) => ({
  data: Float32Array.from(values),
  dims: [1, values.length],
});

const flags = <T>(all: readonly T[], right = all) => all.map((each) => +right.includes(each));

/** A point that is unknown or absent is at -1. */
export const targetsOf = (choices: Choices, points: GarmentPoints = {}): OnnxTensors => ({
  choices: tensorOf([
    ...flags(GARMENT_KINDS, choices.kind),
    ...flags(SLEEVES, choices.sleeve),
    ...flags(LENGTHS, choices.length),
  ]),
  points: tensorOf(
    GARMENT_POINTS.flatMap((name) => [points[name]?.x ?? -1, points[name]?.y ?? -1]),
  ),
});
