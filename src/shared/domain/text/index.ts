export * from './createTextContext';
export { FONT_METRICS, measureText } from './fontMetrics';
export * from './layOutText';
export * from './wrapText';
