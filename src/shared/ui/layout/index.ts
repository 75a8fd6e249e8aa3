export * from './Card';
export * from './EmptyState';
export * from './ErrorBoundary';
export * from './FloatingCard';
export * from './Screen';
export * from './useSafeAreaPadding';
export * from './useKeyboardHeight';
export * from './FieldRow';
