export * from './keypadKeys';
export * from './listParameterRows';
export * from './listViewGroups';
export * from './groupRecordsByKind';
export * from './getPlanContentBounds';
export * from './selectStartingPlan';
export * from './readWarnings';
