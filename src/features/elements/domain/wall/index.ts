export * from './createWallDraft';
export * from './geometry/getWallFootprint';
export * from './getWallLayout';
export { MINIMUM_WALL_SIZE_MM, validateWall } from './validateWall';
export { getIdsAboveWall } from './attachment/wallAttachment';
export * from './geometry/isWallCovered';
export * from './wallErrors';
export * from './geometry/getWallPrisms';
export * from './joins/listWallConnections';
