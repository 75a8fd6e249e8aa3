export * from './components/DatumEditorDialog';
