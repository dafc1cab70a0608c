import {
  ActionButton,
  CardFan,
  EmptyView,
  ScreenHeader,
  ScreenLayout,
  ScreenScrollView,
} from '@holdall/ui';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { BackAction } from '../navigation/BackAction';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Shown when a link, a notification or a system search result names a deleted card. */
export function DeletedCardView({ isRestorable }: { isRestorable: boolean }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScreenLayout>
      <ScreenHeader variant="collapsing" title="Deleted card" leading={<BackAction />} />
      <ScreenScrollView>
        <EmptyView
          illustration={<CardFan center={{ icon: Trash }} />}
          title="This card was deleted"
          message={
            isRestorable
              ? 'You can still bring it back from Recently deleted.'
              : 'It is no longer on this phone.'
          }
        >
          {isRestorable && (
            <ActionButton
              label="Open Recently deleted"
              onPress={() => navigation.navigate('RecentlyDeleted')}
            />
          )}
        </EmptyView>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
