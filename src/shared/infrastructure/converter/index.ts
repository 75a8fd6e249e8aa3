export * from './createDeviceFileConverter';
