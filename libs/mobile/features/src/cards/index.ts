export * from './cardSelectors';
export * from './deleteCard';
export * from './loadCardDetails';
export { purgeCards } from './purgeCards';
export * from './saveCard';
