export * from './components/picker/TypePicker';
