import type { CardSummary } from '../cards/card';
import { findTemplate } from '../templates';
import { formatCount } from '../text/formatCount';

export const LEAD_DAY_PRESETS = [0, 1, 3, 7, 14, 30, 60, 90];

export function getSuggestedLeadDays(
  card: Pick<CardSummary, 'templateId'>,
  fieldKey: string,
  defaultLeadDays: number,
): number {
  return findTemplate(card.templateId)?.leadDays?.[fieldKey] ?? defaultLeadDays;
}

/** "14 days before", "on the day" */
export function describeLeadDays(leadDays: number): string {
  return leadDays === 0 ? 'on the day' : `${formatCount(leadDays, 'day')} before`;
}
