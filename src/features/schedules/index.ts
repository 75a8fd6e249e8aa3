export * from './components/dialogs/NewScheduleDialog';
export * from './components/ScheduleEditor';
