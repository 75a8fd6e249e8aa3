export * from './deviceAssetStore';
export * from './deviceHardwareInput';
export * from './deviceImagePicker';
export * from './deviceInfo';
