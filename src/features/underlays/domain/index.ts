export * from './cad';
export * from './record';
