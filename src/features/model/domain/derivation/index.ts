export * from './DerivationCache';
export * from './ModelReader';
