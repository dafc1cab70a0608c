import type { CardTemplate } from './cardTemplate';
import {
  defineChoice,
  defineField,
  defineKeyDate,
  markRequired,
  markSensitive,
} from './commonFields';

export const SIZE_TEMPLATES: readonly CardTemplate[] = [
  {
    id: 'clothingSizes',
    name: 'Clothing sizes',
    categoryId: 'sizes',
    icon: 'shirt',
    fields: [
      markRequired(defineField('tops', 'Tops')),
      markRequired(defineField('trousers', 'Trousers')),
      defineField('dresses', 'Dresses'),
      defineField('coats', 'Coats'),
    ],
  },
  {
    id: 'shoeSize',
    name: 'Shoe size',
    categoryId: 'sizes',
    icon: 'footprints',
    fields: [
      markRequired(defineField('size', 'Size')),
      defineChoice('width', 'Width', ['Narrow', 'Regular', 'Wide']),
      defineField('brand', 'Brand that fits'),
    ],
  },
  {
    id: 'bodyMeasurements',
    name: 'Body measurements',
    categoryId: 'sizes',
    icon: 'ruler',
    fields: [
      markRequired(defineField('height', 'Height')),
      markRequired(defineField('chest', 'Chest')),
      markRequired(defineField('waist', 'Waist')),
      defineField('hips', 'Hips'),
      defineField('inseam', 'Inseam'),
      defineField('measurementDate', 'Measured on', 'date'),
    ],
  },
  {
    id: 'accessorySizes',
    name: 'Ring, hat and glove sizes',
    categoryId: 'sizes',
    icon: 'gem',
    fields: [
      markRequired(defineField('ring', 'Ring')),
      defineField('hat', 'Hat'),
      defineField('gloves', 'Gloves'),
    ],
  },
  {
    id: 'glasses',
    name: 'Glasses or lenses',
    categoryId: 'sizes',
    icon: 'glasses',
    fields: [
      markRequired(markSensitive(defineField('rightEye', 'Right eye'))),
      markRequired(markSensitive(defineField('leftEye', 'Left eye'))),
      defineField('frameSize', 'Frame size'),
      defineKeyDate('nextTestDate', 'Next eye test'),
    ],
    termMonths: 24,
  },
];
