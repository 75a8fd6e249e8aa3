export * from './arm';
export * from './buildJoinedLayers';
export * from './compareWalls';
export * from './getEndJoin';
export * from './wallShape';
