export * from './ExportSettings';
export * from './Page';
export * from './writePng';
export * from './writeSvg';
export { getRecordLayer } from './dxf/dxfLayers';
export * from './font/listUsedCharacters';
export * from './font/subsetFont';
export * from './StageRunner';
export * from './formatElementList';
