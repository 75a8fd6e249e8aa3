export * from './ExportSettings';
export * from './Page';
export * from './writePng';
export * from './writeSvg';
