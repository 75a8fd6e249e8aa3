export * from './PointerInput';
