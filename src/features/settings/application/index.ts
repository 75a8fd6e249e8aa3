export * from './settingsStorage';
