export * from './components/RoomScanDialog';
