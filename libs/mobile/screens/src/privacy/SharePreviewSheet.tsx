import { buildShareText, type Card } from '@holdall/domain';
import { selectLocale, shareCardText, useAppDispatch, useAppSelector } from '@holdall/features';
import {
  ActionButton,
  AlertBanner,
  AppText,
  createThemedStyles,
  ListGroup,
  ModalSheet,
  RADII,
  SPACING,
  SwitchItem,
} from '@holdall/ui';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAsyncAction } from '../common/useAsyncAction';

function TextPreview({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const [titleLine, ...otherLines] = text.split('\n');
  return (
    <View style={styles.preview}>
      <AppText variant="small" style={styles.line}>
        <AppText variant="small" font="semibold" style={styles.line}>
          {titleLine}
        </AppText>
        {otherLines.map((line) => `\n${line}`).join('')}
      </AppText>
    </View>
  );
}

interface SharePreviewSheetProps {
  card: Card;
  onClose: () => void;
}

export function SharePreviewSheet({ card, onClose }: SharePreviewSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const locale = useAppSelector(selectLocale);
  const [includeNotes, setIncludeNotes] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();
  const shareText = useMemo(
    () => buildShareText(card, { includeNotes, locale }),
    [card, includeNotes, locale],
  );
  const [shareCard, isSharing] = useAsyncAction(
    {
      operation: 'shareContent',
      failureMessage: 'Couldn’t share this card.',
      onFailure: setFailureMessage,
    },
    async () => {
      setFailureMessage(undefined);
      if ((await dispatch(shareCardText(shareText))) === 'shared') {
        onClose();
      }
    },
  );

  return (
    <ModalSheet
      title="Share this card?"
      message="This is exactly what will be sent."
      onDismiss={onClose}
      footer={
        <>
          {failureMessage !== undefined && <AlertBanner tone="danger" message={failureMessage} />}
          <ActionButton icon={Share} label="Share" isBusy={isSharing} onPress={shareCard} />
          <ActionButton label="Cancel" variant="secondary" onPress={onClose} />
        </>
      }
    >
      {/* Above the text, so that the switch does not scroll away when long notes appear. */}
      {card.notes.trim() !== '' && (
        <ListGroup>
          <SwitchItem
            isCompact
            title="Include notes"
            isOn={includeNotes}
            onChange={setIncludeNotes}
          />
        </ListGroup>
      )}
      <TextPreview text={shareText.text} />
      {shareText.omittedLabels.length > 0 && (
        <AlertBanner
          tone="sensitive"
          icon={EyeOff}
          title="Omitted"
          message={shareText.omittedLabels.join(', ')}
        />
      )}
    </ModalSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { padding: SPACING.lg, borderRadius: RADII.group, backgroundColor: colors.subtleFill },
  line: { lineHeight: 24 },
}));
