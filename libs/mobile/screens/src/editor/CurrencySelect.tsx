import { CURRENCY_CODES } from '@holdall/domain';
import { selectDefaultCurrency, useAppSelector } from '@holdall/features';
import { AppText, ChipGroup, FilterChip, FormInput, ModalSheet, SelectBox } from '@holdall/ui';
import { useState, type ReactElement } from 'react';

const COMMON_CURRENCY_CODES = [
  'EUR',
  'USD',
  'GBP',
  'CHF',
  'CAD',
  'AUD',
  'NZD',
  'JPY',
  'INR',
  'SEK',
  'NOK',
  'DKK',
];

interface CurrencyOptionsProps {
  currency: string | undefined;
  onChange: (currency: string) => void;
}

function CurrencyOptions({ currency, onChange }: CurrencyOptionsProps): ReactElement {
  const defaultCurrency = useAppSelector(selectDefaultCurrency);
  const [query, setQuery] = useState('');
  const prefix = query.trim().toUpperCase();
  const codes =
    prefix === ''
      ? [...new Set([currency ?? defaultCurrency, defaultCurrency, ...COMMON_CURRENCY_CODES])]
      : CURRENCY_CODES.filter((code) => code.startsWith(prefix));
  return (
    <>
      <ChipGroup>
        {codes.map((code) => (
          <FilterChip
            key={code}
            role="radio"
            label={code}
            isSelected={code === currency}
            onPress={() => onChange(code)}
          />
        ))}
        {codes.length === 0 && (
          <AppText variant="small" color="secondaryText">
            No currency has that code.
          </AppText>
        )}
      </ChipGroup>
      <FormInput
        label="Another currency"
        placeholder="Three-letter code, like PLN"
        autoCapitalize="characters"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
    </>
  );
}

export function CurrencySelect({
  label,
  currency,
  onChange,
}: CurrencyOptionsProps & { label: string }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SelectBox
        label={label}
        value={currency ?? 'None'}
        font="semibold"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModalSheet title="Currency" onDismiss={() => setIsSheetOpen(false)}>
          <CurrencyOptions
            currency={currency}
            onChange={(code) => {
              setIsSheetOpen(false);
              onChange(code);
            }}
          />
        </ModalSheet>
      )}
    </>
  );
}
