export * from './wall/createWall';
export * from './hosted/insertHostedElement';
