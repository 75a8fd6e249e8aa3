export * from './arm';
export * from './buildJoinedLayer';
export * from './compareWalls';
export * from './getEndJoin';
export * from './wallShape';
export * from './getLongestJoinReach';
