import { selectAppLock, useAppSelector } from '@holdall/features';
import type { IconComponent } from '@holdall/ui';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useServices } from '../common/services';

interface MethodDescription {
  /** For the start of a line. */
  title: string;
  /** For the middle of a sentence. */
  name: string;
  icon: IconComponent;
}

const BIOMETRIC_DESCRIPTIONS = {
  faceId: { title: 'Face ID', name: 'Face ID', icon: ScanFace },
  touchId: { title: 'Touch ID', name: 'Touch ID', icon: Fingerprint },
  biometrics: { title: 'Biometrics', name: 'biometrics', icon: Fingerprint },
};

const PASSCODE_DESCRIPTIONS = {
  ios: { title: 'Passcode', name: 'passcode', icon: LockKeyhole },
  android: { title: 'Screen lock', name: 'screen lock', icon: LockKeyhole },
};

export function usePasscodeDescription(): MethodDescription {
  return PASSCODE_DESCRIPTIONS[useServices().platform];
}

/** Describes the method that the system's prompt offers first. */
export function useMethodDescription(): MethodDescription {
  const { method = 'passcode' } = useAppSelector(selectAppLock);
  const passcodeDescription = usePasscodeDescription();
  return method === 'passcode' || method === 'none'
    ? passcodeDescription
    : BIOMETRIC_DESCRIPTIONS[method];
}
