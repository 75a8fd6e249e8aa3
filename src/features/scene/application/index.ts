export { SceneBuilder } from './SceneBuilder';
export { SceneSession } from './SceneSession';
