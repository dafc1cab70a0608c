import type { CardTemplate } from './cardTemplate';
import { defineField, defineKeyDate, markRequired } from './commonFields';

export const OTHER_TEMPLATES: readonly CardTemplate[] = [
  {
    id: 'detail',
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
