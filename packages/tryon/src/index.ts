export { TryOnFailure, type FailureCode } from './failure.ts';
export { GarmentRefusal, type GarmentRequest, type GarmentTracing } from './garment/tracing.ts';
export { openPicture } from './picture/open.ts';
export type {
  Engine,
  EngineOptions,
  GarmentReading,
  Rendering,
  RenderRequest,
} from './process/engine.ts';
export { startEngine } from './process/start-engine.ts';
export { ENGINE_VERSION } from './process/version.ts';
export { nativeRuntimeProblem } from './models/native-runtime.ts';
