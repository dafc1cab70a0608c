import type { CardSummary } from '@holdall/domain';
import { selectCategoryById, useAppSelector } from '@holdall/features';
import { AppText, SPACING } from '@holdall/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardIcon } from '../common/CardIcon';

const MAX_HEADLINE_LENGTH = 40;

export function CardHeading({ card }: { card: CardSummary }): ReactElement {
  const category = useAppSelector((state) => selectCategoryById(state, card.categoryId));
  return (
    <View style={styles.heading}>
      <CardIcon categoryId={card.categoryId} size={56} />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={card.title.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
        >
          {card.title}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {category.name}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: 14, paddingBottom: SPACING.xs },
  text: { flex: 1 },
});
