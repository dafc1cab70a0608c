import type { HomeWidget } from '@holdall/services';
import NativeWidget from '../specs/NativeWidget';

export const deviceHomeWidget: HomeWidget = {
  writeSnapshot: (snapshot) => NativeWidget.writeSnapshot(JSON.stringify(snapshot)),
};
