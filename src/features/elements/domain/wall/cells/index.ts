export * from './buildCellSolids';
export * from './cell';
export * from './groupNearCells';
export * from './halfPlane';
export * from './span';
export * from './subtractPrisms';
export * from './uniteCells';
