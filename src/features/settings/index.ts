export { SettingsSection } from './components/SettingsSection';
export * from './hooks/useSettings';
export * from './screens/SettingsScreen';
export * from './hooks/useLocale';
