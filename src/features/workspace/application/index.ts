export * from './workspaceStore';
export * from './listHelpSections';
export * from './editSectionBox';
export * from './keepToolVisible';
export * from './locateInPlan';
