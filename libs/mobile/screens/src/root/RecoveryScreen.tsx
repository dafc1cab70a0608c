import { ActionButton, CardFan, EmptyView, ScreenLayout, ScreenScrollView } from '@holdall/ui';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

const FAILURE_TEXTS = {
  renderError: {
    title: 'Something went wrong',
    message: 'Holdall couldn’t show this screen. Your cards are safe.',
  },
  openFailed: {
    title: 'Your vault didn’t open',
    message:
      'Nothing has been changed or removed. Try again, or restart your phone. Don’t reinstall Holdall: that would delete your cards.',
  },
  diskFull: {
    title: 'Your phone is out of space',
    message: 'Holdall needs a little room to open your vault. Free up some space, then try again.',
  },
  newerSchema: {
    title: 'Update Holdall',
    message:
      'Your vault was saved by a newer version of Holdall. Update the app to open it. Nothing has been changed.',
  },
};

interface RecoveryScreenProps {
  failure: keyof typeof FAILURE_TEXTS;
  onRetry: () => void;
}

export function RecoveryScreen({ failure, onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <ScreenLayout>
      <ScreenScrollView>
        <EmptyView
          illustration={<CardFan center={{ icon: LifeBuoy, tint: 'orange' }} />}
          {...FAILURE_TEXTS[failure]}
        >
          <ActionButton label="Try again" onPress={onRetry} />
        </EmptyView>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
