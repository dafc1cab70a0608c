import { parseRecoveryKey } from '@holdall/domain';
import { ActionButton, FormInput, LargeTitle, ScreenFooter, ScreenScrollView } from '@holdall/ui';
import { useState, type ReactElement } from 'react';
import { KEY_INPUT_PROPS } from './keyInputProps';

const WRONG_KEY_MESSAGE = 'This recovery key doesn’t open this backup. Check each character';

interface RecoveryKeyFormProps {
  /** The previous answer, which did not open the backup. */
  rejectedKey: string | undefined;
  onSubmit: (recoveryKey: string) => void;
  onCancel: () => void;
}

export function RecoveryKeyForm({
  rejectedKey,
  onSubmit,
  onCancel,
}: RecoveryKeyFormProps): ReactElement {
  const [text, setText] = useState(rejectedKey ?? '');
  const [formatError, setFormatError] = useState<string>();
  const parsedKey = parseRecoveryKey(text);
  const isRejected = parsedKey.ok && parsedKey.value === rejectedKey;

  function submitForm(): void {
    if (parsedKey.ok) {
      onSubmit(parsedKey.value);
    } else {
      setFormatError(parsedKey.reason);
    }
  }

  return (
    <>
      <ScreenScrollView>
        <LargeTitle
          title="Enter your key"
          subtitle="This backup is encrypted. Type or paste the recovery key that you saved when you set it up."
        />
        <FormInput
          {...KEY_INPUT_PROPS}
          label="Recovery key"
          hint="28 letters and digits. Capitals, spaces and dashes don’t matter."
          error={isRejected ? WRONG_KEY_MESSAGE : formatError}
          value={text}
          multiline
          minLineCount={2}
          submitBehavior="blurAndSubmit"
          onChangeText={(nextText) => {
            setText(nextText);
            setFormatError(undefined);
          }}
          onSubmitEditing={submitForm}
        />
        <ActionButton label="Cancel" variant="text" isCompact onPress={onCancel} />
      </ScreenScrollView>
      <ScreenFooter>
        <ActionButton label="Unlock backup" onPress={submitForm} />
      </ScreenFooter>
    </>
  );
}
