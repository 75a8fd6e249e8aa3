export * from './filamentSceneRenderer';
