import { CLIPBOARD_EXPIRY_SECONDS } from '@holdall/features';
import type { PlatformName } from '@holdall/services';
import type { IconComponent, TintName } from '@holdall/ui';
import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ScanText from 'lucide-react-native/icons/scan-text';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';

export interface PrivacyTopic {
  icon: IconComponent;
  title: string;
  text: string | Record<PlatformName, string>;
}

export const PRIVACY_SECTIONS: { title: string; tint: TintName; topics: PrivacyTopic[] }[] = [
  {
    title: 'On this phone',
    tint: 'violet',
    topics: [
      {
        icon: Smartphone,
        title: 'Your cards and attachments',
        text: {
          ios: 'They’re protected by your iPhone’s own encryption. They’re also part of your own iCloud or computer backup of this phone, so they move with you to a new one.',
          android:
            'They’re protected by your phone’s own encryption. They aren’t in Android’s cloud backup, but from Android 9 they do move in a phone-to-phone transfer.',
        },
      },
      {
        icon: ScanText,
        title: 'Scanning and voice',
        text: 'Text and speech are recognised on the phone. No picture or recording is sent away to be read.',
      },
      {
        icon: Bell,
        title: 'Outside the app',
        text: 'Notifications, the widget and phone search can show titles, dates and other details, but never sensitive fields, notes or scanned text. App lock doesn’t hide the titles or dates. The app switcher shows nothing.',
      },
      {
        icon: Copy,
        title: 'Copying',
        text: {
          ios: `A sensitive value that you tap to copy stays off your other devices, and leaves the clipboard after ${CLIPBOARD_EXPIRY_SECONDS} seconds.`,
          android:
            'A sensitive value that you tap to copy is marked as sensitive, which asks Android and your keyboard not to show it.',
        },
      },
      {
        icon: Activity,
        title: 'Diagnostics',
        text: 'A short log of events and error codes, with nothing from your cards and nothing that identifies you. Only you can send it anywhere.',
      },
    ],
  },
  {
    title: 'Only when you choose',
    tint: 'teal',
    topics: [
      {
        icon: Share,
        title: 'Sharing',
        text: 'You see the exact text first. Sensitive fields are left out, and so are notes unless you include them. A calendar file has neither.',
      },
      {
        icon: CloudUpload,
        title: 'Cloud backup',
        text: 'It’s encrypted on this phone with your recovery key, which our server never sees. We can’t read it, and we keep no name or email address.',
      },
      {
        icon: Download,
        title: 'Export',
        text: 'An export has everything, sensitive fields included, and isn’t encrypted. Keep it somewhere safe.',
      },
    ],
  },
  {
    title: 'Good to know',
    tint: 'slate',
    topics: [
      {
        icon: LockOpen,
        title: 'App lock has limits',
        text: 'It keeps out someone who is holding your unlocked phone. Anyone who can unlock the phone can unlock Holdall too.',
      },
      {
        icon: KeyRound,
        title: 'Not a password manager',
        text: 'Keep passwords and bank PINs in an app that’s made for them.',
      },
    ],
  },
];
