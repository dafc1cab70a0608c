export * from './diagnosticLog';
export * from './failure';
