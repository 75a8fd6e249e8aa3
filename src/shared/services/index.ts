export * from './AppServices';
export * from './HostedDepthScanner';
export * from './HostedFileConverter';
export * from './routes';
export * from './SceneRenderer';
export * from './ServicesContext';
