export * from './placementCommands';
export * from './PlacementTool';
export * from './preparePlacement';
export * from './sheetCommands';
export * from './SheetDrawer';
