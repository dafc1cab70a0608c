import type { CardSummary } from '@holdall/domain';
import {
  prepareDuplicateDraft,
  prepareEditDraft,
  selectCardById,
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
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactElement } from 'react';
import { useAsyncAction } from '../common/useAsyncAction';
import { BackAction } from '../navigation/BackAction';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ShareTile } from '../privacy/ShareTile';
import { CardDates } from './CardDates';
import { CardFields } from './CardFields';
import { CardHeading } from './CardHeading';
import { CardLongContent } from './CardLongContent';
import { CardMenu } from './CardMenu';
import { CardTimestamps } from './CardTimestamps';
import { DeletedCardView } from './DeletedCardView';

function CardDetailView({ card }: { card: CardSummary }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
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
            icon={CopyPlus}
            label="Duplicate"
            onPress={() => openEditor(prepareDuplicateDraft)}
          />
        </ActionTileRow>
        <CardFields card={card} />
        <CardLongContent summary={card} />
        <CardTimestamps card={card} />
      </ScreenScrollView>
    </ScreenLayout>
  );
}

export function CardDetailScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactElement {
  const card = useAppSelector((state) => selectCardById(state, route.params.cardId));
  if (!card || card.deletedAt !== undefined) {
    return <DeletedCardView isRestorable={card !== undefined} />;
  }
  return <CardDetailView key={card.id} card={card} />;
}
