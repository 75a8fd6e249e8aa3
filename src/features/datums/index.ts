export * from './components/DatumEditorDialog';
export * from './hooks/useLevelCopyActions';
