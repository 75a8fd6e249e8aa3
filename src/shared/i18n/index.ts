export * from './createI18n';
export * from './languages';
export * from './translateError';
