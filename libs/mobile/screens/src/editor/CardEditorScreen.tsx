import { buildCardFormSchema, type CardDraft } from '@holdall/domain';
import { selectLocale, useAppSelector } from '@holdall/features';
import {
  AlertBanner,
  HeaderAction,
  ScreenHeader,
  ScreenLayout,
  ScreenScrollView,
  SPACING,
} from '@holdall/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DiscardSheet } from '../common/DiscardSheet';
import { useCloseScreen } from '../navigation/BackAction';
import { AttachmentsInput } from './AttachmentsInput';
import { CategoryInput } from './CategoryInput';
import type { EditorInput } from './editorInput';
import { FieldList } from './FieldList';
import { ImportNoticeSheet } from './ImportNoticeSheet';
import { ReportFocusContext } from './inputTarget';
import { InputToolbar } from './InputToolbar';
import { NotesInput } from './NotesInput';
import { SaveFailureBanner } from './SaveFailureBanner';
import { TitleInput } from './TitleInput';
import { useEditorSession } from './useEditorSession';
import { useInputMethods } from './useInputMethods';

interface CardEditorParams {
  draft: CardDraft;
  focusFieldKey?: string;
  input?: EditorInput;
}

function CardEditor({ draft, focusFieldKey, input }: CardEditorParams): ReactElement {
  const closeScreen = useCloseScreen();
  const locale = useAppSelector(selectLocale);
  const resolver = useMemo(() => zodResolver(buildCardFormSchema(locale)), [locale]);
  const form = useForm<CardDraft>({ defaultValues: draft, resolver, mode: 'onTouched' });
  const session = useEditorSession(form, draft.id);
  const inputMethods = useInputMethods(form, draft.id, input);
  const { progress, notices, dismissNotices } = inputMethods.fileImport;

  return (
    <FormProvider {...form}>
      <ScreenLayout>
        <ScreenHeader
          variant="bar"
          title={session.isNewCard ? 'New card' : 'Edit card'}
          leading={<HeaderAction label="Cancel" onPress={closeScreen} />}
          trailing={
            <HeaderAction
              label="Save"
              isPrimary
              isDisabled={progress !== undefined}
              onPress={session.submitForm}
            />
          }
        />
        {session.saveFailure !== undefined && <SaveFailureBanner message={session.saveFailure} />}
        <ScreenScrollView contentStyle={styles.content}>
          {session.isResumed && (
            <AlertBanner message="These changes aren’t saved yet. Pick up where you left off." />
          )}
          <ReportFocusContext value={inputMethods.reportFocus}>
            <TitleInput
              templateId={draft.templateId}
              autoFocus={draft.title === '' && focusFieldKey === undefined && input === undefined}
            />
            <CategoryInput />
            <FieldList initialFocusKey={focusFieldKey} />
            <NotesInput />
          </ReportFocusContext>
          <AttachmentsInput />
        </ScreenScrollView>
        <InputToolbar methods={inputMethods} />
      </ScreenLayout>
      {notices.length > 0 && <ImportNoticeSheet notices={notices} onDismiss={dismissNotices} />}
      {session.discardPrompt && (
        <DiscardSheet
          question={session.isNewCard ? 'Discard this card?' : undefined}
          {...session.discardPrompt}
        />
      )}
    </FormProvider>
  );
}

export function CardEditorScreen({
  route,
}: StaticScreenProps<Readonly<CardEditorParams>>): ReactElement {
  // Navigating to the open editor replaces its params. The key then starts a new form, and the
  // previous one stores its draft as it unmounts.
  return <CardEditor key={route.params.draft.id} {...route.params} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.lg },
});
