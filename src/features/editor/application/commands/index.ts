export * from './deleteRecords';
export * from './editRecords';
export * from './listHostedIds';
export * from './setParameter';
