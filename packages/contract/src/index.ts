export * from './garments.ts';
export * from './limits.ts';
