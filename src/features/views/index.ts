export * from './components/RowMenu';
export * from './hooks/useCommandRunner';
