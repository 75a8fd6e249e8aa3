export * from './getViewFrame';
export * from './ViewContext';
export * from './viewFactories';
export * from './graphics/ViewGraphic';
export * from './isElementVisible';
