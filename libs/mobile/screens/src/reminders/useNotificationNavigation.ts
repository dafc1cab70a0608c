import {
  selectPendingNotificationTap,
  setPendingNotificationTap,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import { useEffect } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Opens the target of a tapped notification. The store keeps a tap until the navigator has mounted. */
export function useNotificationNavigation(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const pendingTap = useAppSelector(selectPendingNotificationTap);
  useEffect(() => {
    if (!pendingTap) {
      return;
    }
    dispatch(setPendingNotificationTap(undefined));
    if (pendingTap.cardId === undefined) {
      navigation.navigate('Tabs', { screen: 'Reminders' }, { pop: true });
    } else {
      navigation.navigate('CardDetail', { cardId: pendingTap.cardId });
    }
  }, [dispatch, navigation, pendingTap]);
}
