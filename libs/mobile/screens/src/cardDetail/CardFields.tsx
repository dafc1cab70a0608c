import { isFilledKeyDate, type CardSummary } from '@holdall/domain';
import { ListGroup, TitledSection } from '@holdall/ui';
import type { ReactElement } from 'react';
import { FieldRow } from './FieldRow';

export function CardFields({ card }: { card: CardSummary }): ReactElement | null {
  const fields = card.fields.filter((field) => field.value !== '' && !isFilledKeyDate(field));
  if (fields.length === 0) {
    return null;
  }
  return (
    <TitledSection title="Details · Tap to copy">
      <ListGroup>
        {fields.map((field) => (
          <FieldRow key={field.key} field={field} />
        ))}
      </ListGroup>
    </TitledSection>
  );
}
