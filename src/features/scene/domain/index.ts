export { createSkyLight, createSunlight } from './appearance/daylight';
export * from './appearance/ground';
export * from './appearance/writePalette';
export * from './camera/cameraNavigation';
export { getCameraRay, projectPoint, type Ray } from './camera/cameraProjection';
export * from './camera/convertToSceneCamera';
export * from './camera/fitCamera';
export * from './camera/pickElement';
export * from './ChunkTable';
export {
  listChangedPairs,
  listIdsWithChangedNeighbours,
  type ElementPair,
  prepareOutlines,
} from './edges/elementEdges';
export * from './glb/writeChunk';
export * from './mesh/buildElementMesh';
export { convertToHighlight, type MeshPart } from './mesh/MeshPart';
export { chooseSceneOrigin } from './sceneCoordinates';
export { listChangedHostIds } from './mesh/embeddedElements';
export * from './appearance/buildGroundParts';
export * from './appearance/calculateSky';
export * from './appearance/PaletteSource';
export * from './camera/standardDirections';
export * from './isModelTooLargeForTextures';
export * from './mesh/MeshContext';
export * from './overlays/layOutLevelLabels';
export * from './overlays/levelOutlines';
export * from './overlays/sectionBoxHandles';
export * from './mesh/meshInvalidation';
export { hasCurrentSeams } from './mesh/hasCurrentSeams';
