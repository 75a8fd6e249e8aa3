export * from './hooks/useSettings';
export * from './screens/SettingsScreen';
