export * from './bundledTextures';
export * from './getPatternFrame';
export * from './getRealisticColour';
export * from './getTextureImage';
export * from './textureMapping';
