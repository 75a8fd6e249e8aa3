export * from './drawTypeRegion';
export * from './FamilyBehaviour';
export * from './familyRecords';
export * from './typeValues';
