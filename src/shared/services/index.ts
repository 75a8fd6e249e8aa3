export * from './AppServices';
export * from './HostedFileConverter';
export * from './routes';
export * from './SceneRenderer';
export * from './ServicesContext';
