export { drawView } from './drawView';
export { findFootprintOutline } from './picking/findFootprintOutline';
export { getRecordOutline } from './picking/getRecordOutline';
