import { createAppStore } from '@holdall/features';
import type { Services } from '@holdall/services';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';

/** MainActivity.kt and SceneDelegate.swift start this component. */
export const APP_NAME = 'Holdall';

/**
 * Call it at module scope. A notification action starts the bundle without mounting the
 * component, and needs the store's listeners.
 */
export function registerApp(services: Services): void {
  const store = createAppStore(services);
  function RootComponent(): ReactElement {
    return <App services={services} store={store} />;
  }
  AppRegistry.registerComponent(APP_NAME, () => RootComponent);
}
