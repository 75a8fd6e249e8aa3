export * from './patternNames';
