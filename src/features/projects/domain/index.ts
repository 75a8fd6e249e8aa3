export * from './recordDefinitions';
