import type { FieldType } from '../cards/card';
import type { FieldDefinition } from '../cards/fields';

export function defineField(key: string, label: string, type: FieldType = 'text'): FieldDefinition {
  return { key, label, type };
}

export function defineKeyDate(key: string, label: string): FieldDefinition {
  return { key, label, type: 'date', isKeyDate: true };
}

export function defineChoice(key: string, label: string, options: string[]): FieldDefinition {
  return { key, label, type: 'choice', options };
}

export function markRequired(definition: FieldDefinition): FieldDefinition {
  return { ...definition, required: true };
}

export function markSensitive(definition: FieldDefinition): FieldDefinition {
  return { ...definition, isSensitive: true };
}

export const ACCOUNT_NUMBER = defineField('accountNumber', 'Account number', 'serial');
export const BIRTH_DATE = defineField('birthDate', 'Date of birth', 'date');
export const BRAND = defineField('brand', 'Brand');
export const END_DATE = defineKeyDate('endDate', 'End date');
export const EXPIRY_DATE = defineKeyDate('expiryDate', 'Expiry date');
export const FULL_NAME = defineField('fullName', 'Full name');
export const ISSUING_COUNTRY = defineField('issuingCountry', 'Issuing country');
export const MERCHANT = defineField('merchant', 'Shop');
export const MODEL = defineField('model', 'Model');
export const MONTHLY_COST = defineField('monthlyCost', 'Monthly cost', 'money');
export const NEXT_SERVICE_DATE = defineKeyDate('nextServiceDate', 'Next service');
export const PERSON = defineField('person', 'Who it’s for');
export const POLICY_NUMBER = defineField('policyNumber', 'Policy number', 'serial');
export const PRICE = defineField('price', 'Price', 'money');
export const PROVIDER = defineField('provider', 'Provider');
export const PURCHASE_DATE = defineField('purchaseDate', 'Purchase date', 'date');
export const RENEWAL_DATE = defineKeyDate('renewalDate', 'Renewal date');
export const RETURN_DATE = defineKeyDate('returnDate', 'Return by');
export const SERIAL_NUMBER = defineField('serialNumber', 'Serial number', 'serial');
export const START_DATE = defineField('startDate', 'Start date', 'date');
export const WARRANTY_END_DATE = defineKeyDate('warrantyEndDate', 'Warranty ends');
