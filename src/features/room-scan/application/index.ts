export * from './CaptureSession';
export * from './placement/placeScan';
export * from './tool/createPlacementEntry';
export * from './tool/proposePlacement';
