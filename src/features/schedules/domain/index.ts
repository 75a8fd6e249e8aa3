export * from './createDefaultSchedule';
export * from './output/drawSchedule';
export { writeScheduleCsv } from './output/writeScheduleCsv';
export * from './scheduleDefinition';
export * from './table/buildScheduleTable';
export * from './table/createRowReader';
export * from './table/listScheduleFields';
export { listCellChoices } from './table/readCell';
export * from './table/ScheduleTable';
