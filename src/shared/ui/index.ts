export * from './content';
export * from './controls';
export * from './jobs';
export * from './layout';
export * from './overlays';
export * from './quantities';
export * from './theme';
