export * from './components/LargeEditProgress';
export * from './hooks/useCommandRunner';
