import { describeKeyDate, getKeyDateBadge, type KeyDateEntry } from '@holdall/domain';
import {
  selectDateContext,
  selectFieldReminders,
  selectKeyDateMonths,
  useAppSelector,
} from '@holdall/features';
import {
  CardFan,
  DateBadge,
  EmptyView,
  GroupedList,
  IconAction,
  LargeTitle,
  ListItem,
  ScreenHeader,
  ScreenLayout,
  ScreenScrollView,
} from '@holdall/ui';
import type { StaticScreenProps } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useMemo, useState, type ReactElement } from 'react';
import { CardIcon } from '../common/CardIcon';
import { BackAction } from '../navigation/BackAction';
import { useAppNavigation } from '../navigation/useAppNavigation';

function KeyDateRow({ card, field }: KeyDateEntry): ReactElement {
  const navigation = useAppNavigation();
  const dateContext = useAppSelector(selectDateContext);
  const hasReminder = useAppSelector(
    (state) => selectFieldReminders(state, card.id, field.key).length > 0,
  );
  return (
    <ListItem
      leading={<CardIcon categoryId={card.categoryId} />}
      title={card.title}
      subtitle={describeKeyDate(field, dateContext) + (hasReminder ? '' : ' · no reminder')}
      maxLineCount={2}
      badge={<DateBadge {...getKeyDateBadge(field.value, dateContext.today)} />}
      accessibilityHint="Opens the card"
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
    />
  );
}

/** The cards with a key date in one month of the chart. */
export function MonthScreen({ route }: StaticScreenProps<{ monthIndex: number }>): ReactElement {
  const months = useAppSelector(selectKeyDateMonths);
  const [monthIndex, setMonthIndex] = useState(route.params.monthIndex);
  const { name = '', entries } = months[monthIndex] ?? {};
  const sections = useMemo(
    () => [{ title: 'Key dates', items: entries ?? [], count: entries?.length }],
    [entries],
  );

  return (
    <ScreenLayout>
      <ScreenHeader
        variant="collapsing"
        title={name}
        leading={<BackAction />}
        trailing={
          <>
            <IconAction
              icon={ChevronLeft}
              iconSize={24}
              color="text"
              label="Previous month"
              isDisabled={monthIndex === 0}
              onPress={() => setMonthIndex(monthIndex - 1)}
            />
            <IconAction
              icon={ChevronRight}
              iconSize={24}
              color="text"
              label="Next month"
              isDisabled={monthIndex === months.length - 1}
              onPress={() => setMonthIndex(monthIndex + 1)}
            />
          </>
        }
      />
      {entries?.length ? (
        <GroupedList
          key={name}
          header={<LargeTitle title={name} />}
          sections={sections}
          getItemKey={({ card, field }) => card.id + field.key}
          renderItem={(entry) => <KeyDateRow {...entry} />}
        />
      ) : (
        <ScreenScrollView>
          <LargeTitle title={name} />
          <EmptyView
            illustration={<CardFan center={{ icon: Calendar, tint: 'sky' }} />}
            title="A quiet month"
            message="None of your cards has a key date coming up in this month."
          />
        </ScreenScrollView>
      )}
    </ScreenLayout>
  );
}
