export * from './screens/WorkspaceScreen';
