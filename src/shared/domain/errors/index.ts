export * from './RuleError';
