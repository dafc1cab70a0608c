import type { CardTemplate } from './cardTemplate';
import {
  defineChoice,
  defineField,
  defineKeyDate,
  END_DATE,
  EXPIRY_DATE,
  FULL_NAME,
  markRequired,
  PERSON,
  POLICY_NUMBER,
  PROVIDER,
} from './commonFields';

export const TRAVEL_TEMPLATES: readonly CardTemplate[] = [
  {
    id: 'travelInsurance',
    name: 'Travel insurance',
    categoryId: 'travel',
    icon: 'shield',
    fields: [
      PROVIDER,
      markRequired(POLICY_NUMBER),
      markRequired(END_DATE),
      defineField('emergencyPhone', 'Emergency phone'),
    ],
    termMonths: 12,
  },
  {
    id: 'visa',
    name: 'Visa or travel permit',
    categoryId: 'travel',
    icon: 'stamp',
    fields: [
      markRequired(defineField('issuingCountry', 'Country')),
      defineField('documentNumber', 'Visa number', 'serial'),
      FULL_NAME,
      defineChoice('entries', 'Entries', ['Single', 'Double', 'Multiple']),
      markRequired(EXPIRY_DATE),
    ],
    leadDays: { expiryDate: 60 },
  },
  {
    id: 'packingList',
    name: 'Packing list',
    categoryId: 'travel',
    icon: 'luggage',
    fields: [
      markRequired(defineField('trip', 'Trip')),
      markRequired(defineField('items', 'Things to pack')),
      defineKeyDate('departureDate', 'Leaving on'),
    ],
    leadDays: { departureDate: 3 },
  },
  {
    id: 'booking',
    name: 'Trip booking',
    categoryId: 'travel',
    icon: 'plane',
    titleExample: 'Flight to Lisbon',
    fields: [
      PROVIDER,
      markRequired(defineField('bookingReference', 'Booking reference', 'serial')),
      markRequired(defineKeyDate('departureDate', 'Leaving on')),
      defineKeyDate('cancellationDate', 'Free cancellation until'),
    ],
    leadDays: { departureDate: 2, cancellationDate: 3 },
  },
  {
    id: 'loyaltyProgramme',
    name: 'Frequent flyer',
    categoryId: 'travel',
    icon: 'ticket',
    fields: [
      markRequired(defineField('provider', 'Airline')),
      markRequired(defineField('memberNumber', 'Member number', 'serial')),
      defineKeyDate('expiryDate', 'Points expire'),
    ],
    leadDays: { expiryDate: 60 },
  },
  {
    id: 'vaccination',
    name: 'Vaccination',
    categoryId: 'travel',
    icon: 'syringe',
    titleExample: 'Tetanus',
    fields: [
      PERSON,
      markRequired(defineField('startDate', 'Date given', 'date')),
      defineKeyDate('boosterDate', 'Booster due'),
    ],
  },
];
