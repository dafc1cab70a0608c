import { selectDrafts, useAppSelector } from '@holdall/features';
import { ListGroup, ListItem, StatusBadge } from '@holdall/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { CardIcon } from '../common/CardIcon';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Unsaved cards: edits that the app was closed on, and requests that wait for a free slot. */
export function DraftList(): ReactElement | null {
  const navigation = useAppNavigation();
  const drafts = useAppSelector(selectDrafts);
  if (drafts.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {drafts.map((draft) => (
        <ListItem
          key={draft.id}
          leading={<CardIcon categoryId={draft.categoryId} />}
          title={draft.title.trim() || 'Untitled card'}
          subtitle="Not saved yet. Tap to finish."
          maxLineCount={2}
          badge={<StatusBadge label="Draft" icon={Pencil} />}
          onPress={() => navigation.navigate('CardEditor', { draft })}
        />
      ))}
    </ListGroup>
  );
}
