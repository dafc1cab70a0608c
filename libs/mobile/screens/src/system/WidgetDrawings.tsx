import { getKeyDateBadge, type CalendarDate, type WidgetRow } from '@holdall/domain';
import { AppLogo, createThemedStyles, DateBadge, SPACING } from '@holdall/ui';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PictureText } from './HelpPicture';

// These follow UpcomingView.swift and widget_upcoming.xml.

/** Without children, it shows the widget's empty state. */
function WidgetFrame({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.header}>
        <AppLogo size={18} />
        <PictureText variant="overline" color="secondaryText" numberOfLines={1}>
          Coming up
        </PictureText>
      </View>
      {children ?? (
        <View style={styles.emptyState}>
          <RowText
            title="No dates ahead"
            caption="Expiries and renewals appear here."
            lineCount={3}
          />
        </View>
      )}
    </View>
  );
}

function RowText({
  title,
  caption,
  lineCount,
}: Pick<WidgetRow, 'title' | 'caption'> & { lineCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <PictureText font="semibold" numberOfLines={lineCount} style={styles.title}>
        {title}
      </PictureText>
      <PictureText variant="label" font="regular" color="secondaryText" numberOfLines={lineCount}>
        {caption}
      </PictureText>
    </>
  );
}

interface WidgetDrawingProps {
  rows: WidgetRow[];
  today: CalendarDate;
}

export function MediumWidgetDrawing({ rows, today }: WidgetDrawingProps): ReactElement {
  const styles = useStyles();
  if (rows.length === 0) {
    return <WidgetFrame />;
  }
  return (
    <WidgetFrame>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.rowText}>
            <RowText {...row} lineCount={1} />
          </View>
          <DateBadge {...getKeyDateBadge(row.date, today)} />
        </View>
      ))}
    </WidgetFrame>
  );
}

export function SmallWidgetDrawing({ rows: [row], today }: WidgetDrawingProps): ReactElement {
  const styles = useStyles();
  if (!row) {
    return <WidgetFrame />;
  }
  const { status, label } = getKeyDateBadge(row.date, today);
  return (
    <WidgetFrame>
      <View style={styles.nextDate}>
        <PictureText
          variant="headline"
          color={status === 'expiringSoon' ? 'warningText' : 'text'}
          numberOfLines={1}
          style={styles.remainingTime}
        >
          {label}
        </PictureText>
        <RowText {...row} lineCount={2} />
      </View>
    </WidgetFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    gap: SPACING.xs,
    minHeight: 156,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: 22,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  emptyState: { flexGrow: 1, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rowText: { flex: 1 },
  title: { fontSize: 14, lineHeight: 18 },
  nextDate: { flexGrow: 1, justifyContent: 'flex-end', gap: 2 },
  remainingTime: { fontSize: 24, lineHeight: 32 },
}));
