export * from './components/ExportDialog';
