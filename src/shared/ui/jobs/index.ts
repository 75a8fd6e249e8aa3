export * from './JobIndicator';
export * from './useJobResult';
export * from './useProgressStore';
