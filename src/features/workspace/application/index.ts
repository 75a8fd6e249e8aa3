export * from './workspaceStore';
export * from './listHelpSections';
export * from './editSectionBox';
