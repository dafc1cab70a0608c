export { CURRENCY_CODES } from './currencies';
export * from './formatAmount';
export * from './parseLocalizedAmount';
