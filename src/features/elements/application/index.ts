export * from './wall/createWall';
export * from './hosted/insertHostedElement';
export * from './line/createLineElement';
export * from './room/createRoom';
export * from './slab/createSlab';
export * from './roof/createRoof';
export * from './roof/insertRoofElement';
