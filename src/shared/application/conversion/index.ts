export * from './converterMessages';
export * from './createPageConverter';
