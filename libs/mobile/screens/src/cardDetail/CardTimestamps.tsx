import {
  formatLocalizedDate,
  formatInstant,
  getLocalDate,
  type CardSummary,
} from '@holdall/domain';
import { selectDateContext, useAppSelector } from '@holdall/features';
import { AppText, SPACING } from '@holdall/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export function CardTimestamps({ card }: { card: CardSummary }): ReactElement {
  const dateContext = useAppSelector(selectDateContext);
  const createdText = formatLocalizedDate(
    getLocalDate(new Date(card.createdAt)),
    dateContext.locale,
  );
  return (
    <AppText variant="caption" color="secondaryText" style={styles.text}>
      {`Created ${createdText} · Updated ${formatInstant(card.updatedAt, dateContext)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { paddingTop: SPACING.xs } });
