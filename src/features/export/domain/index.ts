export * from './exportErrors';
export * from './Page';
export * from './writeSvg';
