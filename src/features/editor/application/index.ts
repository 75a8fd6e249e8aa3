export * from './commands';
export * from './createEditor';
export * from './Editor';
export { MAXIMUM_UNDO_STEP_COUNT } from './History';
export * from './transaction/TransactionResult';
export { isPinned } from './transaction/validatePinning';
export * from './createContinuousEdit';
export * from './createScopedEditor';
