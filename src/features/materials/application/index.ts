export * from './materialCommands';
export {
  setMaterialImage,
  setMaterialTexture,
  setTextureWidth,
  type TextureImage,
} from './textureCommands';
