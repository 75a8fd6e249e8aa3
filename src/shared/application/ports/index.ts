export * from './AssetStore';
export * from './DeviceInfo';
export * from './DocumentPicker';
export * from './FileStore';
export * from './HardwareInput';
export * from './KeyValueStore';
export * from './SceneSurface';
export * from './ShareSheet';
