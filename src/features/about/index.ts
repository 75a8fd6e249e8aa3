export * from './screens/AboutScreen';
