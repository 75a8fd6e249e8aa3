export * from './baseLineCurve';
export * from './baseLineParameters';
export * from './getBaseLineHandles';
