export * from './scheduleCommands';
