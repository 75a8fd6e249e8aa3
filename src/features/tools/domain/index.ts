export * from './overlay/dimensions';
export * from './overlay/overlayGraphics';
export * from './screenTolerances';
export * from './toolIds';
export * from './values/ValueEntry';
export * from './values/ValueLabel';
export * from './values/separateLabels';
