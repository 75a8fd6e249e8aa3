export * from './addReference';
export * from './conversions';
export * from './referencePosition';
export * from './ifcFileErrors';
export * from './describeImportReport';
export * from './formatPropertyValue';
