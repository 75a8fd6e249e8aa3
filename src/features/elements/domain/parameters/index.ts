export * from './commonParameters';
