export * from './LibraryCredit';
