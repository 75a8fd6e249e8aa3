export * from './workspaceStore';
export * from './listHelpSections';
