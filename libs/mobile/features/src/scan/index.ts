export * from './readScan';
export * from './saveScan';
export * from './scanSelectors';
