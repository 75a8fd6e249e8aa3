export * from './components/FilterRuleEditor';
export * from './components/ParameterInput';
export * from './components/ControlledValue';
export * from './components/options/DesignOptionsDialog';
export * from './components/phases/PhasesDialog';
export * from './components/ScopeFields';
export * from './components/settings/ViewSettingsDialog';
export * from './hooks/useEditedOption';
