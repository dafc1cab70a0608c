import { formatSavedRecoveryKey, splitRecoveryKey } from '@holdall/domain';
import { runSystemInteraction, useAppDispatch } from '@holdall/features';
import {
  ActionTile,
  ActionTileRow,
  AppText,
  createThemedStyles,
  RADII,
  SPACING,
  useIsLargeText,
} from '@holdall/ui';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../common/services';
import { useAsyncAction } from '../../common/useAsyncAction';
import { useCopyField } from '../../privacy/useCopyField';

const KEY_FIELD = {
  key: 'recoveryKey',
  label: 'Recovery key',
  type: 'serial',
  isSensitive: true,
  isKeyDate: false,
  required: false,
} as const;

/** Shows a recovery key, with actions that copy and save it. */
export function RecoveryKeyPanel({ recoveryKey }: { recoveryKey: string }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const dispatch = useAppDispatch();
  const copyField = useCopyField();
  const { shareSheet } = useServices();
  const groups = splitRecoveryKey(recoveryKey);
  // A screen reader would pronounce a group as a word.
  const spelledKey = groups.map((group) => [...group].join(' ')).join(', ');

  const [saveKey] = useAsyncAction(
    { operation: 'shareContent', failureMessage: 'Couldn’t save your recovery key.' },
    async () => {
      await dispatch(
        runSystemInteraction(() => shareSheet.shareText(formatSavedRecoveryKey(recoveryKey))),
      );
    },
  );

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Recovery key: ${spelledKey}`}
        style={[styles.panel, isLargeText && styles.largeTextPanel]}
      >
        {groups.map((group, index) => (
          <AppText
            key={index}
            variant="title"
            font="semibold"
            color="panelText"
            align="center"
            style={styles.group}
          >
            {group}
          </AppText>
        ))}
      </View>
      <ActionTileRow>
        <ActionTile
          icon={Copy}
          label="Copy"
          onPress={() => copyField({ ...KEY_FIELD, value: recoveryKey })}
        />
        <ActionTile icon={Share} label="Save a copy" onPress={saveKey} />
      </ActionTileRow>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACING.md,
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xl,
    borderRadius: RADII.panel,
    backgroundColor: colors.panel,
  },
  largeTextPanel: { columnGap: SPACING.xxl },
  group: { minWidth: 72, letterSpacing: 1.5 },
}));
