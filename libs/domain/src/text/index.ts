export * from './compareStrings';
export * from './foldText';
export * from './formatCount';
