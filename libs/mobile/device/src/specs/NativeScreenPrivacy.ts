import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setContentScreensHidden(isHidden: boolean): void;
  dismissContentScreens(): void;
}

/** iOS only. On Android a document viewer or a share target is another app's activity. */
export default TurboModuleRegistry.get<Spec>('HoldallScreenPrivacy');
