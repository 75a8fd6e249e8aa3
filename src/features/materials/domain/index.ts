export * from './colours';
export * from './drawMaterialCube';
export * from './findMaterialTexture';
export * from './getMaterialUsage';
export * from './materialErrors';
export * from './patternSwatches';
export * from './searchMaterials';
export * from './textureSwatches';
