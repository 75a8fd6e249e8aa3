export * from './circulationElements';
export * from './element';
export * from './elementBase';
export * from './hostedElements';
export * from './planElements';
export * from './sketchElements';
export * from './structuralElements';
export * from './walls';
