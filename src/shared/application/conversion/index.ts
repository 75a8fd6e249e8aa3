export * from './converterMessages';
export * from './ConverterPage';
export * from './createPageConverter';
