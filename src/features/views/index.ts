export * from './components/FilterRuleEditor';
export * from './components/ParameterInput';
