export * from './AppText';
export * from './Badge';
export * from './Icon';
export * from './LintelMark';
export * from './ProgressBar';
export * from './SectionLabel';
