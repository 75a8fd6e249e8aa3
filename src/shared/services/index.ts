export * from './AppServices';
export * from './routes';
export * from './SceneRenderer';
export * from './ServicesContext';
