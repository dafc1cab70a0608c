import { DateBadge, StatusBadge, type CategoryIconProps } from '@holdall/ui';
import BellRing from 'lucide-react-native/icons/bell-ring';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import Receipt from 'lucide-react-native/icons/receipt';
import Ruler from 'lucide-react-native/icons/ruler';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

export interface IllustrationRow extends CategoryIconProps {
  title: string;
  subtitle: string;
  badge?: ReactElement;
  rotationDegrees: number;
}

export interface PanelContent {
  title: string;
  message: string;
  rows: readonly IllustrationRow[];
}

export const INTRODUCTION_PANELS: PanelContent[] = [
  {
    title: 'Save it once.\nFind it in seconds.',
    message: 'Sizes, warranties, policies and receipts, each on a tidy card.',
    rows: [
      {
        icon: Ruler,
        tint: 'fuchsia',
        title: 'Leo’s shoes',
        subtitle: 'EU 33 · UK 1',
        rotationDegrees: -5,
      },
      {
        icon: House,
        tint: 'teal',
        title: 'Dishwasher',
        subtitle: 'Under warranty',
        badge: <DateBadge status="upcoming" label="16 months" />,
        rotationDegrees: 3,
      },
      {
        icon: IdCard,
        tint: 'indigo',
        title: 'Passport',
        subtitle: 'Expires 29 Jan',
        badge: <DateBadge status="expiringSoon" label="20 days" />,
        rotationDegrees: -2,
      },
    ],
  },
  {
    title: 'Hear about it\nbefore it expires.',
    message: 'Get a reminder while there’s still time to renew, return or switch.',
    rows: [
      {
        icon: BellRing,
        tint: 'sky',
        title: 'Renew your passport',
        subtitle: '9 months left, so no rush fee',
        rotationDegrees: 3,
      },
      {
        icon: FileText,
        tint: 'blue',
        title: 'Car cover',
        subtitle: 'Compare quotes',
        badge: <DateBadge status="expiringSoon" label="30 days" />,
        rotationDegrees: -3,
      },
      {
        icon: Receipt,
        tint: 'lime',
        title: 'Trainers',
        subtitle: 'Returned in time',
        badge: <StatusBadge tone="success" label="Done" />,
        rotationDegrees: 2,
      },
    ],
  },
  {
    title: 'Your details\nstay yours.',
    message: 'No account, no tracking. Sharing leaves out what’s sensitive.',
    rows: [
      {
        icon: Smartphone,
        tint: 'violet',
        title: 'Kept on your phone',
        subtitle: 'Works without a connection',
        rotationDegrees: -3,
      },
      {
        icon: EyeOff,
        tint: 'violet',
        title: 'ID number',
        subtitle: '•••• •••• ••••',
        badge: <StatusBadge tone="sensitive" icon={Lock} label="Omitted" />,
        rotationDegrees: 2,
      },
      {
        icon: ScanFace,
        tint: 'violet',
        title: 'Lock it if you like',
        subtitle: 'Face, fingerprint or passcode',
        rotationDegrees: -4,
      },
    ],
  },
];
