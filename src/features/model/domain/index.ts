export * from './definition';
export * from './derivation/ModelReader';
export * from './document';
export * from './file';
export * from './loadModel';
export * from './Model';
export * from './modelErrors';
export * from './schema';
