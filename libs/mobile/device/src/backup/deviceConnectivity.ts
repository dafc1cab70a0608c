import type { Connectivity } from '@holdall/services';
import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

export function createDeviceConnectivity(): Connectivity {
  // By default, NetInfo on iOS polls a Google server every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    async getConnectionType() {
      // fetch() returns a cached state, which iOS does not update in the background.
      const state = await NetInfo.refresh();
      if (state.isConnected === false) {
        return 'offline';
      }
      const isUnmeteredWifi =
        state.type === NetInfoStateType.wifi && !state.details.isConnectionExpensive;
      return isUnmeteredWifi ? 'wifi' : 'other';
    },
  };
}
