import type { CardGroups, CardSummary } from '@holdall/domain';
import { selectCardGroups, selectUsedCategories, useAppSelector } from '@holdall/features';
import {
  ScrollingChipRow,
  FilterChip,
  GroupedList,
  SPACING,
  type GroupedListSection,
} from '@holdall/ui';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackupAttentionBanner } from '../backup/BackupAttentionBanner';
import { CardRow } from '../common/CardRow';
import { CompletenessPanel } from '../packs/CompletenessPanel';
import { SuggestedCards } from '../packs/SuggestedCards';
import { DraftList } from './DraftList';

function buildSections(
  groups: CardGroups,
  categoryId: string | undefined,
): GroupedListSection<CardSummary>[] {
  function buildSection(title: string, cards: CardSummary[]): GroupedListSection<CardSummary> {
    const items =
      categoryId === undefined ? cards : cards.filter((card) => card.categoryId === categoryId);
    return { title, items, count: items.length };
  }
  return [
    buildSection('Coming up', groups.upcoming),
    buildSection('Expired', groups.expired),
    buildSection('No date', groups.undated),
  ];
}

export function VaultList(): ReactElement {
  const groups = useAppSelector(selectCardGroups);
  const categories = useAppSelector(selectUsedCategories);
  const [selectedCategoryId, setSelectedCategoryId] = useState<string>();
  // The filter ends when its category loses its last card.
  const categoryId = categories.find((category) => category.id === selectedCategoryId)?.id;
  const sections = useMemo(() => buildSections(groups, categoryId), [groups, categoryId]);

  return (
    <GroupedList
      sections={sections}
      getItemKey={(card) => card.id}
      renderItem={(card) => <CardRow card={card} />}
      header={
        <View style={styles.header}>
          <CompletenessPanel />
          <BackupAttentionBanner />
          <DraftList />
          <ScrollingChipRow>
            <FilterChip
              role="radio"
              label="All"
              isSelected={categoryId === undefined}
              onPress={() => setSelectedCategoryId(undefined)}
            />
            {categories.map(({ id, name }) => (
              <FilterChip
                key={id}
                role="radio"
                label={name}
                isSelected={id === categoryId}
                onPress={() => setSelectedCategoryId(id)}
              />
            ))}
          </ScrollingChipRow>
        </View>
      }
      footer={<View style={styles.footer}>{categoryId === undefined && <SuggestedCards />}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs, marginBottom: -SPACING.xs },
  footer: { paddingTop: SPACING.md },
});
