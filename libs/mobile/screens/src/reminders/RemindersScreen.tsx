import type { Reminder } from '@holdall/domain';
import { selectReminderGroups, useAppSelector } from '@holdall/features';
import {
  GroupedList,
  ScreenHeader,
  ScreenLayout,
  ScreenScrollView,
  SPACING,
  type GroupedListSection,
} from '@holdall/ui';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyReminders } from './EmptyReminders';
import { HibernationOfferSheet } from './HibernationSheet';
import { KeyDateChart } from './KeyDateChart';
import { NotificationBanner } from './NotificationBanner';
import { ReminderRow } from './ReminderRow';
import { ReminderSheet, type ReminderSheetRequest } from './ReminderSheet';

export function RemindersScreen(): ReactElement {
  const { overdue, thisWeek, later } = useAppSelector(selectReminderGroups);
  const [sheetRequest, setSheetRequest] = useState<ReminderSheetRequest>();
  const sections = useMemo(
    (): GroupedListSection<Reminder>[] => [
      { title: 'Overdue', items: overdue, count: overdue.length, color: 'danger' },
      { title: 'This week', items: thisWeek, count: thisWeek.length },
      { title: 'Later', items: later, count: later.length },
    ],
    [overdue, thisWeek, later],
  );

  return (
    <ScreenLayout hasTabBar>
      <ScreenHeader variant="large" title="Reminders" />
      {sections.some(({ items }) => items.length > 0) ? (
        <GroupedList
          sections={sections}
          getItemKey={({ id }) => id}
          renderItem={(reminder) => (
            <ReminderRow reminder={reminder} onOpenSheet={setSheetRequest} />
          )}
          header={
            <View style={styles.header}>
              <NotificationBanner />
              <KeyDateChart />
            </View>
          }
        />
      ) : (
        <ScreenScrollView>
          <KeyDateChart />
          <EmptyReminders />
        </ScreenScrollView>
      )}
      {sheetRequest && (
        <ReminderSheet {...sheetRequest} onClose={() => setSheetRequest(undefined)} />
      )}
      <HibernationOfferSheet />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingTop: SPACING.xs } });
