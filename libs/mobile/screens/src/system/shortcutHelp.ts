import type { PlatformName } from '@holdall/services';
import type { CategoryIconProps } from '@holdall/ui';
import Layers from 'lucide-react-native/icons/layers';
import Mic from 'lucide-react-native/icons/mic';
import Pointer from 'lucide-react-native/icons/pointer';
import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SquarePen from 'lucide-react-native/icons/square-pen';

interface HelpItem extends CategoryIconProps {
  title: string;
  description: string;
}

interface ShortcutHelp {
  subtitle: string;
  sections: { title: string; items: HelpItem[] }[];
}

const IOS_HELP: ShortcutHelp = {
  subtitle: 'Ask Siri to save a detail or a warranty. There’s nothing to set up.',
  sections: [
    {
      title: 'Say to Siri',
      items: [
        {
          icon: SquarePen,
          tint: 'sky',
          title: '“Save a detail in Holdall”',
          description:
            'Siri asks for a title and the detail. The card is added when you next open Holdall.',
        },
        {
          icon: ShieldCheck,
          tint: 'teal',
          title: '“Save a warranty in Holdall”',
          description: 'Holdall opens, works out the end date from today and offers a reminder.',
        },
      ],
    },
    {
      title: 'Other ways in',
      items: [
        {
          icon: Pointer,
          title: 'The app icon',
          description: 'Touch and hold it to type a detail or a warranty.',
        },
        {
          icon: Layers,
          title: 'The Shortcuts app',
          description: 'Both actions are there, ready for shortcuts of your own.',
        },
        {
          icon: Share,
          title: 'Files and Mail',
          description: 'Share a PDF, image or text file and choose Open in Holdall.',
        },
      ],
    },
  ],
};

const ANDROID_HELP: ShortcutHelp = {
  subtitle: 'Start a detail or a warranty straight from the Holdall icon.',
  sections: [
    {
      title: 'Touch and hold the icon',
      items: [
        {
          icon: SquarePen,
          tint: 'sky',
          title: 'Save a detail',
          description: 'Opens a new card with a title and one detail to fill in.',
        },
        {
          icon: ShieldCheck,
          tint: 'teal',
          title: 'Save a warranty',
          description: 'Opens a new card for the shop, serial number and end date.',
        },
      ],
    },
    {
      title: 'Other ways in',
      items: [
        {
          icon: Pointer,
          title: 'Your home screen',
          description: 'Drag a shortcut out of the menu to keep it one tap away.',
        },
        {
          icon: Share2,
          title: 'Other apps',
          description: 'Share a PDF, image or text and choose Holdall.',
        },
        {
          icon: Mic,
          title: 'Voice, on some phones',
          description:
            'Google Assistant in US English may understand “Open Holdall and save a warranty”. Gemini may not.',
        },
      ],
    },
  ],
};

export const SHORTCUT_HELP = {
  ios: IOS_HELP,
  android: ANDROID_HELP,
} satisfies Record<PlatformName, ShortcutHelp>;
