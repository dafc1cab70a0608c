import type { TextInputProps } from 'react-native';

/** They keep the keyboard from correcting or learning a recovery key. */
export const KEY_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  spellCheck: false,
  returnKeyType: 'done',
} satisfies TextInputProps;
