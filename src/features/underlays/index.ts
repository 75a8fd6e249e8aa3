export * from './components/CadImportFields';
export * from './components/ImportPreview';
export * from './components/UnderlayGraphics';
export * from './hooks/useDrawingUnit';
export * from './infrastructure/createPlanPhoto';
export * from './infrastructure/prepareCadImport';
