export * from './components/ProjectSessionGuard';
export * from './components/ProjectsProvider';
export * from './components/SaveStatus';
export { useProjectSession } from './hooks/ProjectsContext';
export * from './screens/ProjectBrowserScreen';
export * from './screens/TemplatePickerScreen';
export * from './hooks/useLibraryEditor';
export * from './components/TaskProgressDialog';
export * from './hooks/useReferenceImport';
