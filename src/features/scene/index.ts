export * from './components/SceneView';
