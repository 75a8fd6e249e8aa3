export * from './DerivationCache';
export * from './ModelReader';
export type { ReadSet } from './ReadSet';
