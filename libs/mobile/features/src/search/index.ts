export * from './searchCards';
export * from './searchSelectors';
