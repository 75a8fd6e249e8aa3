export * from './deviceAssetStore';
export * from './deviceHardwareInput';
export * from './deviceInfo';
