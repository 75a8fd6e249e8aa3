export * from './createWallDraft';
export { getWallFootprint } from './getWallFootprint';
export * from './getWallLayout';
