export * from './commonParameters';
export * from './fieldParameters';
