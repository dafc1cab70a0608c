export * from './buildShareText';
export * from './redactCard';
