export * from './components/MaterialBrowserDialog';
