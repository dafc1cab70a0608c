import type { CardSummary } from '@holdall/domain';
import { ListGroup, TitledSection } from '@holdall/ui';
import type { ReactElement } from 'react';
import { FieldRow } from './FieldRow';

const MAX_VALUES_PER_FIELD = 3;

/** The latest dates and numbers that Renew replaced. */
export function CardHistory({ card }: { card: CardSummary }): ReactElement | null {
  const previousFields = card.fields.flatMap(({ previousValues = [], ...field }) =>
    previousValues
      .slice(0, MAX_VALUES_PER_FIELD)
      .map((value) => ({ ...field, label: `${field.label} (earlier)`, value, isKeyDate: false })),
  );
  if (previousFields.length === 0) {
    return null;
  }
  return (
    <TitledSection title="History">
      <ListGroup>
        {previousFields.map((field, index) => (
          <FieldRow key={index} field={field} />
        ))}
      </ListGroup>
    </TitledSection>
  );
}
