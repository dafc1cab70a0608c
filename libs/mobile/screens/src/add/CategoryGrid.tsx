import type { Category } from '@holdall/domain';
import { selectCategories, useAppSelector } from '@holdall/features';
import { AppText, RADII, SPACING, TouchTarget, useIsLargeText } from '@holdall/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardIcon } from '../common/CardIcon';

export function CategoryGrid({
  onSelect,
}: {
  onSelect: (category: Category) => void;
}): ReactElement {
  const categories = useAppSelector(selectCategories);
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.grid}>
      {categories.map((category) => (
        <TouchTarget
          key={category.id}
          style={[styles.cell, isLargeText && styles.wideCell]}
          onPress={() => onSelect(category)}
        >
          <CardIcon categoryId={category.id} size={48} />
          <AppText variant="caption" font="medium" align="center" numberOfLines={2}>
            {category.name}
          </AppText>
        </TouchTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center', gap: 6, width: '33.33%', padding: 6, borderRadius: RADII.group },
  wideCell: { width: '50%', paddingVertical: SPACING.sm },
});
