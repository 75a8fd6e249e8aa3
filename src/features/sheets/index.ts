export * from './components/NewSheetDialog';
export * from './components/Pager';
export * from './components/SheetEditor';
export * from './components/SheetThumbnail';
export { useSaveSheetThumbnails } from './hooks/sheetThumbnails';
export * from './hooks/useSheetDrawer';
