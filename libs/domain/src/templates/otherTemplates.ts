import type { CardTemplate } from './cardTemplate';
import { defineField, defineKeyDate, markRequired } from './commonFields';

/** The template of a card that starts without a choice of template. */
export const GENERIC_TEMPLATE_ID = 'detail';

export const OTHER_TEMPLATES: readonly CardTemplate[] = [
  {
    id: GENERIC_TEMPLATE_ID,
    name: 'Quick detail',
    categoryId: 'other',
    icon: 'shapes',
    titleExample: 'Bin collection day',
    fields: [defineField('detail', 'Detail')],
  },
  {
    id: 'pet',
    name: 'Pet',
    categoryId: 'other',
    icon: 'paw-print',
    titleExample: 'Biscuit',
    fields: [
      defineField('breed', 'Breed'),
      markRequired(defineField('microchipNumber', 'Microchip number', 'serial')),
      defineField('vet', 'Vet'),
      defineKeyDate('boosterDate', 'Booster due'),
    ],
    termMonths: 12,
  },
  {
    id: 'contact',
    name: 'Useful contact',
    categoryId: 'other',
    icon: 'phone',
    titleExample: 'Plumber',
    fields: [
      defineField('name', 'Name'),
      markRequired(defineField('phone', 'Phone')),
      defineField('hours', 'Opening hours'),
    ],
  },
];
