export { SceneBuilder } from './SceneBuilder';
export { SceneSession } from './SceneSession';
export { NAVIGATION_MODES, type NavigationMode } from './SceneNavigator';
export * from './sceneStore';
