export * from './startJob';
