import { findNextItem } from '@holdall/domain';
import { selectCompleteness, useAppSelector } from '@holdall/features';
import { AppText, ProgressRing, SummaryPanel } from '@holdall/ui';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { describeCompleteness } from './progressText';

export function CompletenessPanel(): ReactElement {
  const navigation = useAppNavigation();
  const completeness = useAppSelector(selectCompleteness);
  const nextItem = findNextItem(completeness);
  return (
    <SummaryPanel
      leading={<ProgressRing percent={completeness.percent} label={`${completeness.percent}%`} />}
      onPress={() => navigation.navigate('Completeness')}
    >
      <AppText variant="overline" color="panelSecondaryText">
        Completeness
      </AppText>
      <AppText variant="title" color="panelText">
        {describeCompleteness(completeness)}
      </AppText>
      {nextItem && (
        <AppText variant="caption" color="panelSecondaryText" numberOfLines={2}>
          Next: {nextItem.fullestCard?.title ?? nextItem.item.title}
        </AppText>
      )}
    </SummaryPanel>
  );
}
