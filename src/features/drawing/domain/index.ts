export { drawView } from './drawView';
export { findOverrideFill, overrideStroke } from './graphics/overrideGraphics';
export { findFootprintOutline } from './picking/findFootprintOutline';
export { getRecordOutline } from './picking/getRecordOutline';
