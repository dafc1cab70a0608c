import {
  formatCount,
  listMissingCardFields,
  type CardSummary,
  type ItemProgress,
} from '@holdall/domain';
import {
  ActionButton,
  AppIcon,
  AppText,
  createThemedStyles,
  ListGroup,
  RADII,
  SPACING,
  useIsLargeText,
} from '@holdall/ui';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardRow } from '../common/CardRow';
import { IncompleteCardRow } from './IncompleteCardRow';
import { useAddItemCard } from './useAddItemCard';
import { useItemDismissal } from './useItemDismissal';

const MAX_LISTED_CARD_COUNT = 4;
const TICK_SIZE = 26;

function ItemTick({ isSaved, title }: { isSaved: boolean; title: string }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${isSaved ? 'saved' : 'not saved yet'}`}
      style={[styles.tick, isSaved && styles.savedTick]}
    >
      {isSaved && <AppIcon icon={Check} size={15} color="onAccentFill" />}
    </View>
  );
}

function SavedCardRow({ card }: { card: CardSummary }): ReactElement {
  const isIncomplete = listMissingCardFields(card).length > 0;
  return isIncomplete ? <IncompleteCardRow card={card} /> : <CardRow card={card} />;
}

function ItemActions({ item, cards }: Pick<ItemProgress, 'item' | 'cards'>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const addItemCard = useAddItemCard();
  const { dismissItems } = useItemDismissal();
  const addLabel = cards.length === 0 ? 'Add' : 'Add another';
  const unlistedCount = cards.length - MAX_LISTED_CARD_COUNT;
  return (
    <View style={[styles.actions, isLargeText && styles.wideActions]}>
      <ActionButton
        label={addLabel}
        accessibleLabel={`${addLabel}: ${item.title}`}
        icon={Plus}
        variant="secondary"
        isCompact
        onPress={() => addItemCard(item)}
      />
      {cards.length === 0 && (
        <ActionButton
          label="Not for me"
          accessibleLabel={`Not for me: ${item.title}`}
          variant="text"
          isCompact
          onPress={() => dismissItems([item], `${item.title} no longer counts`)}
        />
      )}
      {unlistedCount > 0 && (
        <AppText variant="caption" color="secondaryText">
          {formatCount(unlistedCount, 'more card')} in your vault
        </AppText>
      )}
    </View>
  );
}

export function ChecklistItem({ progress }: { progress: ItemProgress }): ReactElement {
  const { item, cards } = progress;
  const styles = useStyles();
  return (
    <ListGroup>
      <View style={styles.summary}>
        <ItemTick isSaved={cards.length > 0} title={item.title} />
        <View style={styles.text}>
          <AppText role="heading" font="semibold">
            {item.title}
          </AppText>
          <AppText variant="small" color="secondaryText">
            {item.reason}
          </AppText>
        </View>
      </View>
      {cards.slice(-MAX_LISTED_CARD_COUNT).map((card) => (
        <SavedCardRow key={card.id} card={card} />
      ))}
      <ItemActions item={item} cards={cards} />
    </ListGroup>
  );
}

/** Where the text of a list row starts: after its padding, 40 pt icon and gap. */
const TEXT_INSET = SPACING.lg + 40 + SPACING.md;

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  tick: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TICK_SIZE,
    height: TICK_SIZE,
    marginHorizontal: (40 - TICK_SIZE) / 2,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADII.round,
    borderColor: colors.controlOutline,
  },
  savedTick: { borderWidth: 0, backgroundColor: colors.accentFill },
  text: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: TEXT_INSET,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  wideActions: { paddingLeft: SPACING.lg },
}));
