import type { NotificationPermission } from '@holdall/services';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface NotificationsState {
  /** Undefined until the first reconciliation has read it. */
  permission?: NotificationPermission;
  hasSchedulingFailed: boolean;
  /** A tap that navigation has not handled yet. Without `cardId` it opens the Reminders tab. */
  pendingTap?: { cardId?: string };
}

const initialState: NotificationsState = { hasSchedulingFailed: false };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    setNotificationPermission(state, action: PayloadAction<NotificationPermission>) {
      state.permission = action.payload;
    },
    setHasSchedulingFailed(state, action: PayloadAction<boolean>) {
      state.hasSchedulingFailed = action.payload;
    },
    setPendingNotificationTap(state, action: PayloadAction<NotificationsState['pendingTap']>) {
      state.pendingTap = action.payload;
    },
  },
  selectors: {
    selectNotificationPermission: (state) => state.permission,
    selectHasSchedulingFailed: (state) => state.hasSchedulingFailed,
    selectPendingNotificationTap: (state) => state.pendingTap,
  },
});

export const { setNotificationPermission, setHasSchedulingFailed, setPendingNotificationTap } =
  notificationsSlice.actions;

export const {
  selectNotificationPermission,
  selectHasSchedulingFailed,
  selectPendingNotificationTap,
} = notificationsSlice.selectors;
