export * from './completeNewLevel';
export * from './graphics/buildDatumGraphics';
export * from './gridDefinition';
export * from './gridLayout';
export * from './levelDefinition';
export * from './levelOrder';
export * from './referencePlaneDefinition';
