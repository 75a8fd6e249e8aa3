export * from './components/ImportReport';
