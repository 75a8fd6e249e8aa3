export * from './bulkCommands';
export * from './DefinitionTable';
export * from './ParameterDescriptor';
export * from './RecordDefinition';
export * from './Transaction';
export * from './parameterText';
export * from './findViolation';
