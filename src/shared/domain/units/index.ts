export * from './formatQuantity';
export * from './lengthUnit';
export * from './parseLength';
export { parseNumber } from './parseNumber';
