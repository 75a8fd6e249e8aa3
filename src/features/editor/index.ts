export * from './hooks/useCommandRunner';
