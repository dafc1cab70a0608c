import { AppIcon, AppLogo, createThemedStyles, RADII, SPACING } from '@holdall/ui';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HelpPicture, PictureText } from './HelpPicture';

/** The phrase and the questions are those of AppShortcuts.swift. */
const SIRI_DIALOGUE = [
  { speaker: 'You', text: 'Save a warranty in Holdall' },
  { speaker: 'Siri', text: 'What did you buy?' },
  { speaker: 'You', text: 'Coffee machine' },
  { speaker: 'Siri', text: 'How long is the warranty?' },
  { speaker: 'You', text: 'Two years' },
];

/** The static shortcuts of shortcuts.xml. */
const LAUNCHER_SHORTCUTS = [
  { icon: SquarePen, label: 'Save a detail' },
  { icon: ShieldCheck, label: 'Save a warranty' },
];

export function SiriPicture(): ReactElement {
  const styles = useStyles();
  const transcript = SIRI_DIALOGUE.map(({ speaker, text }) => `${speaker}: “${text}”`).join(' ');
  return (
    <HelpPicture description={`An example. ${transcript}`}>
      <View style={styles.dialogue}>
        {SIRI_DIALOGUE.map(({ speaker, text }) => (
          <View
            key={text}
            style={[styles.bubble, speaker === 'You' ? styles.request : styles.reply]}
          >
            <PictureText
              variant="small"
              font="medium"
              color={speaker === 'You' ? 'onAccentFill' : 'panelText'}
            >
              {text}
            </PictureText>
          </View>
        ))}
      </View>
    </HelpPicture>
  );
}

export function LauncherMenuPicture(): ReactElement {
  const styles = useStyles();
  return (
    <HelpPicture description="The Holdall icon’s menu, with Save a detail and Save a warranty">
      <View style={styles.menu}>
        {LAUNCHER_SHORTCUTS.map(({ icon, label }) => (
          <View key={label} style={styles.menuItem}>
            <View style={styles.menuIcon}>
              <AppIcon icon={icon} size={18} color="accentFill" />
            </View>
            <PictureText variant="small" font="medium">
              {label}
            </PictureText>
          </View>
        ))}
      </View>
      <View style={styles.appIcon}>
        <AppLogo size={56} />
      </View>
    </HelpPicture>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialogue: { gap: SPACING.sm },
  bubble: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.panel },
  request: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.accentFill,
  },
  reply: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACING.xs,
    backgroundColor: colors.panelTrack,
  },
  menu: {
    alignSelf: 'center',
    gap: SPACING.lg,
    width: 220,
    padding: SPACING.lg,
    borderWidth: 1,
    borderRadius: SPACING.xl,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  menuItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  menuIcon: { padding: SPACING.sm, borderRadius: RADII.round, backgroundColor: colors.panel },
  appIcon: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: RADII.round,
    borderColor: colors.panelTrack,
  },
}));
