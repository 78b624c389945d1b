import { availableParallelism } from 'node:os';

/** How many threads share a model run. More than four gain little on models of this size. */
export const THREADS = Math.min(availableParallelism(), 4);
