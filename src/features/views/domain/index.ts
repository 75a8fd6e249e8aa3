export * from './getViewFrame';
export * from './ViewContext';
export * from './viewFactories';
