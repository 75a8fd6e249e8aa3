export * from './LengthField';
export * from './NumberField';
export * from './useUnitFormat';
