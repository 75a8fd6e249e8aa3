export * from './AppText';
export * from './Badge';
export * from './Icon';
export * from './ProgressBar';
export * from './SectionLabel';
