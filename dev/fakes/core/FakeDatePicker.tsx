import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  formatLocalizedDate,
  toLocalInstant,
} from '@holdall/domain';
import type { DatePickerProps } from '@holdall/services';
import { AppText, IconAction, RADII, TouchTarget } from '@holdall/ui';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const MONTH_STEPS = [
  { label: 'Previous year', icon: ChevronsLeft, monthCount: -12 },
  { label: 'Previous month', icon: ChevronLeft, monthCount: -1 },
  { label: 'Next month', icon: ChevronRight, monthCount: 1 },
  { label: 'Next year', icon: ChevronsRight, monthCount: 12 },
];

/** Stands in for the inline calendar of iOS. */
export function FakeDatePicker({
  date,
  minimumDate,
  maximumDate,
  accentColor,
  onChange,
}: DatePickerProps): ReactElement {
  const [monthStart, setMonthStart] = useState(`${date.slice(0, 8)}01`);
  const dayCount = countDaysBetween(monthStart, addCalendarMonths(monthStart, 1));
  const days = Array.from({ length: dayCount }, (_, index) => addCalendarDays(monthStart, index));
  const leadingCellCount = getISODay(toLocalInstant(monthStart)) - 1;
  return (
    <View>
      <View style={styles.header}>
        <AppText font="semibold" style={styles.month}>
          {format(toLocalInstant(monthStart), 'MMM yyyy')}
        </AppText>
        {MONTH_STEPS.map(({ label, icon, monthCount }) => (
          <IconAction
            key={label}
            label={label}
            icon={icon}
            onPress={() => setMonthStart(addCalendarMonths(monthStart, monthCount))}
          />
        ))}
      </View>
      <View style={styles.grid}>
        {Array.from({ length: leadingCellCount }, (_, index) => (
          <View key={index} style={styles.cell} />
        ))}
        {days.map((day, index) => (
          <TouchTarget
            key={day}
            aria-label={formatLocalizedDate(day, 'en-GB', 'long')}
            isDisabled={day < minimumDate || day > maximumDate}
            style={[styles.cell, day === date && { backgroundColor: accentColor }]}
            onPress={() => onChange(day)}
          >
            <AppText color={day === date ? 'surface' : 'text'}>{index + 1}</AppText>
          </TouchTarget>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', minHeight: 240 },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '14.28%',
    height: 40,
    borderRadius: RADII.round,
  },
});
