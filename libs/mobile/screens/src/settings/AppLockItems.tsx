import { formatCount } from '@holdall/domain';
import {
  LOCK_TIMEOUT_MINUTES,
  selectAppLock,
  setAppLockEnabled,
  setLockTimeout,
  useAppDispatch,
  useAppSelector,
  type LockTimeoutMinutes,
} from '@holdall/features';
import { ActionButton, CategoryIcon, ListItem, ModalSheet, SwitchItem } from '@holdall/ui';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../common/useAsyncAction';
import { useMethodDescription, usePasscodeDescription } from '../privacy/authenticationMethods';
import { OptionSheet } from '../common/OptionSheet';

function formatTimeout(timeoutMinutes: LockTimeoutMinutes): string {
  return timeoutMinutes === 0 ? 'Immediately' : `After ${formatCount(timeoutMinutes, 'minute')}`;
}

function useLockSummary(): string {
  const { settings, method } = useAppSelector(selectAppLock);
  const { title, name } = useMethodDescription();
  if (method === 'none') {
    return settings.isEnabled ? `Paused until you set a ${name}` : `Needs a ${name} on your phone`;
  }
  return settings.isEnabled
    ? `${title}, ${formatTimeout(settings.timeoutMinutes).toLowerCase()}`
    : `Require ${name}`;
}

function PasscodeRequiredSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { name } = usePasscodeDescription();
  return (
    <ModalSheet
      title={`Set a ${name} first`}
      message={`App lock uses your phone’s own ${name}, so there’s nothing new to remember. Set one in your phone’s settings, then come back.`}
      footer={<ActionButton label="OK" onPress={onClose} />}
      onDismiss={onClose}
    />
  );
}

function LockTimeoutItem({ timeoutMinutes }: { timeoutMinutes: LockTimeoutMinutes }): ReactElement {
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListItem
        leading={<CategoryIcon icon={Timer} tint="violet" />}
        title="Auto-lock"
        subtitle={formatTimeout(timeoutMinutes)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Auto-lock"
          message="How soon Holdall locks after you leave it."
          options={LOCK_TIMEOUT_MINUTES}
          selectedOption={timeoutMinutes}
          getLabel={formatTimeout}
          onSelect={(minutes) => dispatch(setLockTimeout(minutes))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function AppLockItems(): ReactElement {
  const dispatch = useAppDispatch();
  const { settings } = useAppSelector(selectAppLock);
  const { icon } = useMethodDescription();
  const summary = useLockSummary();
  const [isPasscodeSheetOpen, setIsPasscodeSheetOpen] = useState(false);
  const [setIsEnabled] = useAsyncAction(
    { operation: 'authenticate', failureMessage: 'Your phone couldn’t check it’s you.' },
    async (isEnabled: boolean) => {
      const result = await dispatch(setAppLockEnabled(isEnabled));
      setIsPasscodeSheetOpen(result === 'passcodeRequired');
    },
  );
  return (
    <>
      <SwitchItem
        leading={<CategoryIcon icon={icon} tint="violet" />}
        title="App lock"
        subtitle={summary}
        isOn={settings.isEnabled}
        onChange={setIsEnabled}
      />
      {settings.isEnabled && <LockTimeoutItem timeoutMinutes={settings.timeoutMinutes} />}
      {isPasscodeSheetOpen && (
        <PasscodeRequiredSheet onClose={() => setIsPasscodeSheetOpen(false)} />
      )}
    </>
  );
}
