import { findPrimaryKeyDate, type CardSummary } from '@holdall/domain';
import {
  prepareDuplicateDraft,
  prepareEditDraft,
  selectToday,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import {
  ActionTile,
  ActionTileRow,
  HeaderAction,
  ScreenHeader,
  ScreenLayout,
  ScreenScrollView,
} from '@holdall/ui';
import type { StaticScreenProps } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useAsyncAction } from '../common/useAsyncAction';
import { BackAction } from '../navigation/BackAction';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ShareTile } from '../privacy/ShareTile';
import { ActiveCardGate } from './ActiveCardGate';
import { CardDates } from './CardDates';
import { CardFields } from './CardFields';
import { CardHeading } from './CardHeading';
import { CardHistory } from './CardHistory';
import { CardLongContent } from './CardLongContent';
import { CardMenu } from './CardMenu';
import { CardTimestamps } from './CardTimestamps';

function CardDetailView({ card }: { card: CardSummary }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const keyDate = findPrimaryKeyDate(card, useAppSelector(selectToday));
  const [openEditor] = useAsyncAction(
    { operation: 'loadCard', failureMessage: 'Couldn’t open the editor.' },
    async (prepareDraft: typeof prepareEditDraft) => {
      navigation.navigate('CardEditor', { draft: await dispatch(prepareDraft(card.id)) });
    },
  );

  return (
    <ScreenLayout>
      <ScreenHeader
        variant="collapsing"
        title={card.title}
        leading={<BackAction />}
        trailing={
          <>
            <HeaderAction label="Edit" isPrimary onPress={() => openEditor(prepareEditDraft)} />
            <CardMenu card={card} />
          </>
        }
      />
      <ScreenScrollView>
        <CardHeading card={card} />
        <CardDates card={card} />
        <ActionTileRow>
          <ShareTile card={card} />
          <ActionTile
            icon={BellPlus}
            label="Remind"
            onPress={() => navigation.navigate('ReminderForm', { cardId: card.id })}
          />
          {keyDate && (
            <ActionTile
              icon={RefreshCw}
              label="Renew"
              onPress={() =>
                navigation.navigate('Renew', { cardId: card.id, fieldKey: keyDate.key })
              }
            />
          )}
          <ActionTile
            icon={CopyPlus}
            label="Duplicate"
            onPress={() => openEditor(prepareDuplicateDraft)}
          />
        </ActionTileRow>
        <CardFields card={card} />
        <CardLongContent summary={card} />
        <CardHistory card={card} />
        <CardTimestamps card={card} />
      </ScreenScrollView>
    </ScreenLayout>
  );
}

export function CardDetailScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactElement {
  return (
    <ActiveCardGate cardId={route.params.cardId}>
      {(card) => <CardDetailView card={card} />}
    </ActiveCardGate>
  );
}
