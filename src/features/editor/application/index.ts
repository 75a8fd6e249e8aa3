export * from './commands';
export * from './createEditor';
export * from './Editor';
export * from './findDeletionRefusal';
export * from './transaction/TransactionResult';
export * from './createContinuousEdit';
export * from './createScopedEditor';
export type { ExistingElementEdit } from './findExistingElementEdit';
