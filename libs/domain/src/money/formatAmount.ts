import { getDecimalSeparator } from './decimalSeparator';

/** Formats a stored amount for display: "£1,299.50". */
export function formatAmount(amount: string, currency: string | undefined, locale: string): string {
  const currencyOptions = currency ? ({ style: 'currency', currency } as const) : {};
  // A currency without minor units, such as JPY, would otherwise round a stored fraction away.
  const minimumFractionDigits = currency && amount.endsWith('.00') ? undefined : 2;
  return new Intl.NumberFormat(locale, { ...currencyOptions, minimumFractionDigits }).format(
    Number(amount),
  );
}

/** Formats a stored amount for a text input, without grouping or currency: de-DE "1299,50". */
export function formatAmountInput(amount: string, locale: string): string {
  return amount.replace('.', getDecimalSeparator(locale));
}
