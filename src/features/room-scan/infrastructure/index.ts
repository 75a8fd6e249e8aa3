export * from './createRoomPlanScanner';
