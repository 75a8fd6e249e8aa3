export * from './components/picker/TypePicker';
export * from './components/library/ComponentLibrary';
