import type { CardTemplate } from './cardTemplate';
import {
  defineField,
  defineKeyDate,
  EXPIRY_DATE,
  markRequired,
  MERCHANT,
  PERSON,
} from './commonFields';

export const GIFT_TEMPLATES: readonly CardTemplate[] = [
  {
    id: 'giftIdea',
    name: 'Gift ideas',
    categoryId: 'gifts',
    icon: 'gift',
    fields: [
      markRequired(PERSON),
      markRequired(defineField('ideas', 'Ideas')),
      defineField('budget', 'Budget', 'money'),
      defineKeyDate('occasionDate', 'Needed by'),
    ],
    leadDays: { occasionDate: 14 },
  },
  {
    id: 'occasion',
    name: 'Birthday or anniversary',
    categoryId: 'gifts',
    icon: 'cake',
    titleExample: 'Mum’s birthday',
    fields: [
      markRequired(PERSON),
      markRequired(defineKeyDate('occasionDate', 'Next on')),
      defineField('lastGift', 'Last gift'),
    ],
    leadDays: { occasionDate: 14 },
    termMonths: 12,
  },
  {
    id: 'preferences',
    name: 'Likes and dislikes',
    categoryId: 'gifts',
    icon: 'heart',
    fields: [
      markRequired(PERSON),
      markRequired(defineField('likes', 'Likes')),
      defineField('dislikes', 'Dislikes'),
    ],
  },
  {
    id: 'giftCard',
    name: 'Gift card or voucher',
    categoryId: 'gifts',
    icon: 'ticket',
    fields: [
      markRequired(MERCHANT),
      defineField('code', 'Code', 'serial'),
      defineField('balance', 'Balance', 'money'),
      markRequired(EXPIRY_DATE),
    ],
  },
];
