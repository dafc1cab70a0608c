import { CARD_TEMPLATES } from '@holdall/domain';
import { ListGroup, ListItem } from '@holdall/ui';
import type { ReactElement } from 'react';
import { CardIcon } from '../common/CardIcon';

const PREVIEW_FIELD_COUNT = 2;

interface TemplateListProps {
  categoryId: string;
  onSelect: (templateId: string) => void;
}

export function TemplateList({ categoryId, onSelect }: TemplateListProps): ReactElement {
  const templates = CARD_TEMPLATES.filter((template) => template.categoryId === categoryId);
  return (
    <ListGroup>
      {templates.map(({ id, name, icon, fields }) => (
        <ListItem
          key={id}
          aria-label={name}
          leading={<CardIcon categoryId={categoryId} iconName={icon} />}
          title={name}
          subtitle={fields
            .filter((field) => field.required)
            .slice(0, PREVIEW_FIELD_COUNT)
            .map((field) => field.label)
            .join(' · ')}
          hasChevron
          onPress={() => onSelect(id)}
        />
      ))}
    </ListGroup>
  );
}
