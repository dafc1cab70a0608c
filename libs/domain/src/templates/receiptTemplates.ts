import type { CardTemplate } from './cardTemplate';
import {
  defineField,
  markRequired,
  MERCHANT,
  PURCHASE_DATE,
  RETURN_DATE,
  WARRANTY_END_DATE,
} from './commonFields';

export const RECEIPT_TEMPLATES: readonly CardTemplate[] = [
  {
    id: 'receipt',
    name: 'Receipt',
    categoryId: 'receipts',
    icon: 'receipt',
    titleExample: 'Running shoes',
    fields: [
      markRequired(MERCHANT),
      markRequired(PURCHASE_DATE),
      defineField('total', 'Total', 'money'),
      RETURN_DATE,
      WARRANTY_END_DATE,
    ],
    leadDays: { returnDate: 3 },
  },
  {
    id: 'onlineOrder',
    name: 'Online order',
    categoryId: 'receipts',
    icon: 'truck',
    titleExample: 'Desk lamp',
    fields: [
      markRequired(MERCHANT),
      markRequired(defineField('orderNumber', 'Order number', 'serial')),
      PURCHASE_DATE,
      defineField('total', 'Total', 'money'),
      RETURN_DATE,
    ],
    leadDays: { returnDate: 3 },
  },
  {
    id: 'repair',
    name: 'Repair or service',
    categoryId: 'receipts',
    icon: 'wrench',
    titleExample: 'Roof repair',
    fields: [
      markRequired(defineField('merchant', 'Company')),
      defineField('work', 'Work done'),
      defineField('purchaseDate', 'Date of work', 'date'),
      defineField('total', 'Total', 'money'),
      WARRANTY_END_DATE,
    ],
  },
];
