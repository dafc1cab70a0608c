import {
  ActionButton,
  AlertBanner,
  HeaderAction,
  ScreenHeader,
  ScreenLayout,
  SPACING,
} from '@holdall/ui';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BodyWithActions } from '../../common/BodyWithActions';
import { DiscardSheet } from '../../common/DiscardSheet';
import { useServices } from '../../common/services';
import { useAsyncAction } from '../../common/useAsyncAction';
import { useCloseScreen } from '../../navigation/BackAction';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface FormScreenProps {
  title: string;
  submitLabel: string;
  operation: 'saveReminder' | 'saveCard';
  isDirty: boolean;
  /** Resolves with whether the form was saved, which closes the screen. */
  onSubmit: () => Promise<boolean>;
  children: ReactNode;
}

/** A modal form that keeps its input after a failed save, and asks before discarding it. */
export function FormScreen({
  title,
  submitLabel,
  operation,
  isDirty,
  onSubmit,
  children,
}: FormScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const closeScreen = useCloseScreen();
  const { haptics } = useServices();
  const [isSaved, setIsSaved] = useState(false);
  const [saveFailure, setSaveFailure] = useState<string>();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const [submitForm, isSaving] = useAsyncAction(
    {
      operation,
      failureMessage: 'Everything you entered is still here.',
      onFailure: setSaveFailure,
    },
    async () => {
      setSaveFailure(undefined);
      const wasSaved = await onSubmit();
      haptics.playEffect(wasSaved ? 'success' : 'error');
      setIsSaved(wasSaved);
    },
  );

  return (
    <ScreenLayout>
      <ScreenHeader
        variant="bar"
        title={title}
        leading={<HeaderAction label="Cancel" onPress={closeScreen} />}
      />
      <BodyWithActions
        contentStyle={styles.content}
        actions={
          <>
            {saveFailure !== undefined && (
              <AlertBanner tone="danger" title="Not saved" message={saveFailure} />
            )}
            <ActionButton label={submitLabel} isBusy={isSaving || isSaved} onPress={submitForm} />
          </>
        }
      >
        {children}
      </BodyWithActions>
      {blockedAction && (
        <DiscardSheet
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(undefined)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg, paddingTop: SPACING.lg } });
