export { TryOnFailure, type FailureCode } from './failure.ts';
export { openPicture } from './picture/open.ts';
export type { Engine, EngineOptions, GarmentReading, RenderRequest } from './process/engine.ts';
