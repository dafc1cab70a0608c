import {
  describeCard,
  describeLeadDays,
  getDateBadge,
  getSuggestedLeadDays,
} from '@holdall/domain';
import {
  selectCardById,
  selectDateContext,
  selectFieldReminders,
  selectSettings,
  useAppSelector,
  useAppStore,
} from '@holdall/features';
import {
  ActionButton,
  CardFan,
  DateBadge,
  EmptyView,
  ListGroup,
  ListItem,
  ScreenLayout,
} from '@holdall/ui';
import type { StaticScreenProps } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Package from 'lucide-react-native/icons/package';
import Receipt from 'lucide-react-native/icons/receipt';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BodyWithActions } from '../common/BodyWithActions';
import { CardIcon } from '../common/CardIcon';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAddKeyDateReminder } from '../reminders/useAddKeyDateReminder';

/** Confirms the "Save a warranty" shortcut, and offers a reminder for the key date `fieldKey`. */
export function WarrantySavedScreen({
  route,
}: StaticScreenProps<{ cardId: string; fieldKey: string }>): ReactElement | null {
  const { cardId, fieldKey } = route.params;
  const store = useAppStore();
  const navigation = useAppNavigation();
  const addKeyDateReminder = useAddKeyDateReminder();
  const card = useAppSelector((state) => selectCardById(state, cardId));
  const dateContext = useAppSelector(selectDateContext);
  const { defaultLeadDays } = useAppSelector(selectSettings);
  if (!card) {
    return null;
  }
  const leadDays = getSuggestedLeadDays(card, fieldKey, defaultLeadDays);
  const badge = getDateBadge(card, dateContext.today);

  function openCard(): void {
    if (navigation.isFocused()) {
      navigation.replace('CardDetail', { cardId });
    }
  }

  async function acceptReminder(): Promise<void> {
    await addKeyDateReminder({ cardId, fieldKey, leadDays });
    if (selectFieldReminders(store.getState(), cardId, fieldKey).length > 0) {
      openCard();
    }
  }

  const actions = (
    <>
      <ActionButton
        label={`Remind me ${describeLeadDays(leadDays)}`}
        icon={Bell}
        onPress={acceptReminder}
      />
      <ActionButton label="Not now" variant="secondary" onPress={openCard} />
    </>
  );
  return (
    <ScreenLayout>
      <BodyWithActions actions={actions} contentStyle={styles.content}>
        <View>
          <EmptyView
            illustration={
              <CardFan
                left={{ icon: Receipt, tint: 'lime' }}
                center={{ icon: ShieldCheck, tint: 'teal' }}
                right={{ icon: Package, tint: 'orange' }}
              />
            }
            title="Warranty saved"
            message="Would you like a reminder while there’s still time to make a claim?"
          />
        </View>
        <ListGroup>
          <ListItem
            leading={<CardIcon categoryId={card.categoryId} />}
            title={card.title}
            subtitle={describeCard(card, dateContext)}
            maxLineCount={2}
            badge={badge && <DateBadge {...badge} />}
          />
        </ListGroup>
      </BodyWithActions>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
