export * from './AppServices';
export * from './routes';
export * from './ServicesContext';
