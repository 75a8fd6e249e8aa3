export * from './createExportFile';
export * from './drawExportPages';
export type { ExportContext } from './pageWriters';
export * from './createIfcFile';
