export * from './addReference';
export * from './conversions';
export * from './ifcFileErrors';
export * from './describeImportReport';
export * from './formatPropertyValue';
