export * from './assemblies';
export * from './parts';
export * from './rings';
