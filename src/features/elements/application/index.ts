export * from './wall/createWall';
