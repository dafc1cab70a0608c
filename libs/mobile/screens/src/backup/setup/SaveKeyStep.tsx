import { isRecoveryKeySuffix } from '@holdall/domain';
import {
  ActionButton,
  AlertBanner,
  FormInput,
  LargeTitle,
  ScreenFooter,
  ScreenScrollView,
} from '@holdall/ui';
import { useState, type ReactElement } from 'react';
import { BodyWithActions } from '../../common/BodyWithActions';
import { KEY_INPUT_PROPS } from '../recoveryKey/keyInputProps';
import { RecoveryKeyPanel } from '../recoveryKey/RecoveryKeyPanel';
import { StartOverButton } from './StartOverButton';

interface SaveKeyStepProps {
  recoveryKey: string;
  /** The user has shown that they have a copy. */
  onConfirm: () => void;
  /** Set when `recoveryKey` comes from an earlier set-up. */
  onStartOver?: () => void;
}

function KeyCheckForm({
  recoveryKey,
  onConfirm,
  onBack,
}: SaveKeyStepProps & { onBack: () => void }): ReactElement {
  const [text, setText] = useState('');
  const [hasError, setHasError] = useState(false);

  function submitForm(): void {
    if (isRecoveryKeySuffix(text, recoveryKey)) {
      onConfirm();
    } else {
      setHasError(true);
    }
  }

  return (
    <>
      <ScreenScrollView>
        <LargeTitle
          title="Check your copy"
          subtitle="Look at the copy that you saved, and enter the end of the key."
        />
        <FormInput
          {...KEY_INPUT_PROPS}
          label="Last four characters"
          error={hasError ? 'That isn’t how your recovery key ends' : undefined}
          value={text}
          autoFocus
          onChangeText={(nextText) => {
            setText(nextText);
            setHasError(false);
          }}
          onSubmitEditing={submitForm}
        />
        <ActionButton label="Show the key again" variant="text" isCompact onPress={onBack} />
      </ScreenScrollView>
      <ScreenFooter>
        <ActionButton label="Turn on backup" onPress={submitForm} />
      </ScreenFooter>
    </>
  );
}

/** Shows the key, then hides it and asks for its last group. */
export function SaveKeyStep({
  recoveryKey,
  onConfirm,
  onStartOver,
}: SaveKeyStepProps): ReactElement {
  const [isChecking, setIsChecking] = useState(false);
  if (isChecking) {
    return (
      <KeyCheckForm
        recoveryKey={recoveryKey}
        onConfirm={onConfirm}
        onBack={() => setIsChecking(false)}
      />
    );
  }
  const introduction = onStartOver
    ? 'This is the key that you used before.'
    : 'It unlocks your backup on a new phone.';
  const actions = (
    <>
      <ActionButton label="I’ve saved it" onPress={() => setIsChecking(true)} />
      {onStartOver && <StartOverButton onConfirm={onStartOver} />}
    </>
  );
  return (
    <BodyWithActions actions={actions}>
      <LargeTitle
        title="Recovery key"
        subtitle={`${introduction} Keep a copy in a password manager or on paper.`}
      />
      <RecoveryKeyPanel recoveryKey={recoveryKey} />
      <AlertBanner
        tone="sensitive"
        title="We can’t reset it"
        message="Without this key nobody can open your backup, not even Holdall."
      />
    </BodyWithActions>
  );
}
