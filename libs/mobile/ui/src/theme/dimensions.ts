import { Platform } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { control: 8, icon: 10, group: 12, panel: 16, round: 999 } as const;
/** In milliseconds. */
export const DURATIONS = { fade: 150, transition: 220 } as const;

export const GUTTER = SPACING.lg;
export const MAX_CONTENT_WIDTH = 600;
export const TOUCH_TARGET_SIZE = Platform.OS === 'android' ? 48 : 44;
