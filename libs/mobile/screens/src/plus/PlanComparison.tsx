import { PLAN_LIMITS, type LimitName, type Plan } from '@holdall/domain';
import {
  AppIcon,
  AppText,
  createThemedStyles,
  ListGroup,
  SPACING,
  useIsLargeText,
} from '@holdall/ui';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../common/services';
import { describeAllowance, LIMIT_LABELS } from './limitText';

const LIMIT_NAMES = Object.keys(PLAN_LIMITS) as LimitName[];

function toAccessibleText(allowance: string | boolean): string {
  if (typeof allowance === 'string') {
    return allowance;
  }
  return allowance ? 'Included' : 'Not included';
}

function Allowance({ allowance, plan }: { allowance: string | boolean; plan: Plan }): ReactElement {
  if (allowance === true) {
    return <AppIcon icon={Check} color="accentText" />;
  }
  if (allowance === false) {
    return <AppIcon icon={Minus} size={14} color="secondaryText" />;
  }
  const isPlus = plan === 'plus';
  return (
    <AppText
      variant="small"
      align="center"
      font={isPlus ? 'semibold' : 'regular'}
      color={isPlus ? 'text' : 'secondaryText'}
    >
      {allowance}
    </AppText>
  );
}

function ComparisonRow({ limitName }: { limitName: LimitName }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { platform } = useServices();
  const label = LIMIT_LABELS[limitName];
  const freeAllowance = describeAllowance(limitName, 'free', platform);
  const plusAllowance = describeAllowance(limitName, 'plus', platform);
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}. Free: ${toAccessibleText(freeAllowance)}. Plus: ${toAccessibleText(plusAllowance)}.`}
      style={[styles.row, styles.bodyRow]}
    >
      <AppText variant="small" style={isLargeText ? styles.stackedLabel : styles.label}>
        {label}
      </AppText>
      <View style={styles.cell}>
        <Allowance allowance={freeAllowance} plan="free" />
      </View>
      <View style={styles.cell}>
        <Allowance allowance={plusAllowance} plan="plus" />
      </View>
    </View>
  );
}

export function PlanComparison(): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <ListGroup style={styles.table}>
      <View aria-hidden style={styles.row}>
        {!isLargeText && <View style={styles.label} />}
        <AppText variant="overline" color="secondaryText" align="center" style={styles.cell}>
          Free
        </AppText>
        <AppText variant="overline" color="accentText" align="center" style={styles.cell}>
          Plus
        </AppText>
      </View>
      <View role="list">
        {LIMIT_NAMES.map((limitName) => (
          <ComparisonRow key={limitName} limitName={limitName} />
        ))}
      </View>
    </ListGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: { paddingHorizontal: SPACING.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    minHeight: 40,
    paddingVertical: SPACING.sm,
  },
  bodyRow: { borderTopWidth: 1, borderColor: colors.divider },
  label: { width: '42%' },
  stackedLabel: { width: '100%' },
  // A cell with no width of its own would stay on the line of a stacked label.
  cell: { flexGrow: 1, width: '28%', alignItems: 'center' },
}));
