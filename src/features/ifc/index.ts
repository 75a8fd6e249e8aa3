export * from './components/DistantReferenceCard';
export * from './components/ImportReport';
