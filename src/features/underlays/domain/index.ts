export * from './cad';
