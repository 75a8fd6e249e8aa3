export * from './RuleError';
export * from './ignoreRuleError';
