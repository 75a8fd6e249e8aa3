export * from './clipPolyline';
export * from './createCutPatternLines';
export * from './createSurfacePatternLines';
export * from './patternNames';
export * from './findLayerBand';
export * from './clipLineFamily';
