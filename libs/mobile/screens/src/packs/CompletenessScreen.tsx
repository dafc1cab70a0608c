import { selectCompleteness, selectOtherIncompleteCards, useAppSelector } from '@holdall/features';
import {
  AppText,
  GroupedList,
  LargeTitle,
  ProgressRing,
  ScreenHeader,
  ScreenLayout,
  SPACING,
  SummaryPanel,
  useIsLargeText,
} from '@holdall/ui';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackAction } from '../navigation/BackAction';
import { BrowsePacksButton } from './BrowsePacksButton';
import { IncompleteCardRow } from './IncompleteCardRow';
import { PackCompleteness } from './PackCompleteness';
import { describeCompleteness } from './progressText';

function CompletenessOverview(): ReactElement {
  const completeness = useAppSelector(selectCompleteness);
  const ringSize = useIsLargeText() ? 'regular' : 'large';
  return (
    <View style={styles.overview}>
      <LargeTitle title="Completeness" />
      <SummaryPanel
        leading={<ProgressRing size={ringSize} percent={completeness.percent} label="Overall" />}
      >
        <AppText variant="title" color="panelText">
          {describeCompleteness(completeness)}
        </AppText>
        <AppText variant="small" color="panelSecondaryText">
          {completeness.missingKeyCount === 0
            ? 'Everything they suggest is saved.'
            : 'Tap one to fill it in.'}
        </AppText>
      </SummaryPanel>
      {completeness.packs.map((progress) => (
        <PackCompleteness key={progress.pack.id} progress={progress} />
      ))}
    </View>
  );
}

export function CompletenessScreen(): ReactElement {
  const otherCards = useAppSelector(selectOtherIncompleteCards);
  const sections = useMemo(
    () => [{ title: 'Other cards to finish', items: otherCards, count: otherCards.length }],
    [otherCards],
  );
  return (
    <ScreenLayout>
      <ScreenHeader variant="collapsing" title="Completeness" leading={<BackAction />} />
      <GroupedList
        sections={sections}
        getItemKey={(card) => card.id}
        renderItem={(card) => <IncompleteCardRow card={card} />}
        header={<CompletenessOverview />}
        footer={
          <View style={styles.footer}>
            <BrowsePacksButton />
          </View>
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingTop: SPACING.xs },
  footer: { paddingTop: SPACING.xl },
});
