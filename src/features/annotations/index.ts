export * from './components/StylePicker';
export * from './components/TextDialog';
