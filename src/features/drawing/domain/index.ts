export { drawView } from './drawView';
export { getRecordOutline } from './picking/getRecordOutline';
