import type { CardTemplate } from './cardTemplate';
import { CONTRACT_TEMPLATES } from './contractTemplates';
import { GIFT_TEMPLATES } from './giftTemplates';
import { HOME_TEMPLATES } from './homeTemplates';
import { IDENTITY_TEMPLATES } from './identityTemplates';
import { OTHER_TEMPLATES } from './otherTemplates';
import { PRODUCT_TEMPLATES } from './productTemplates';
import { RECEIPT_TEMPLATES } from './receiptTemplates';
import { SIZE_TEMPLATES } from './sizeTemplates';
import { TRAVEL_TEMPLATES } from './travelTemplates';

export { GENERIC_TEMPLATE_ID } from './otherTemplates';
export type { CardTemplate };

export const CARD_TEMPLATES: readonly CardTemplate[] = [
  ...IDENTITY_TEMPLATES,
  ...HOME_TEMPLATES,
  ...CONTRACT_TEMPLATES,
  ...RECEIPT_TEMPLATES,
  ...TRAVEL_TEMPLATES,
  ...SIZE_TEMPLATES,
  ...PRODUCT_TEMPLATES,
  ...GIFT_TEMPLATES,
  ...OTHER_TEMPLATES,
];

const TEMPLATE_BY_ID = new Map(CARD_TEMPLATES.map((template) => [template.id, template]));

export function findTemplate(templateId: string | undefined): CardTemplate | undefined {
  return templateId === undefined ? undefined : TEMPLATE_BY_ID.get(templateId);
}

export function getTemplate(templateId: string): CardTemplate {
  const template = findTemplate(templateId);
  if (!template) {
    throw new Error(`Unknown templateId "${templateId}"`);
  }
  return template;
}
