import type { CardSummary } from '@holdall/domain';
import { CategoryIcon, ListGroup, RadioItem, SPACING } from '@holdall/ui';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardIcon } from '../../common/CardIcon';

interface MatchingCardChoiceProps {
  card: CardSummary;
  isUpdated: boolean;
  onChange: (isUpdated: boolean) => void;
}

export function MatchingCardChoice({
  card,
  isUpdated,
  onChange,
}: MatchingCardChoiceProps): ReactElement {
  return (
    <ListGroup style={styles.group}>
      <RadioItem
        leading={<CardIcon categoryId={card.categoryId} size={32} />}
        title={`Update “${card.title}”`}
        subtitle="That card has the same number"
        isSelected={isUpdated}
        onPress={() => onChange(true)}
      />
      <RadioItem
        leading={<CategoryIcon icon={Plus} size={32} />}
        title="Save as a new card"
        isSelected={!isUpdated}
        onPress={() => onChange(false)}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ group: { marginBottom: SPACING.md } });
