export * from './extentParameters';
export * from './verticalExtent';
