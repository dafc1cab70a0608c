import { MAX_TITLE_LENGTH } from '@holdall/domain';
import { AppIcon, IconAction, SPACING, TextBox } from '@holdall/ui';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

interface SearchBoxProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchBox({ query, onChange }: SearchBoxProps): ReactElement {
  const inputRef = useRef<TextInput>(null);

  function clearQuery(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <TextBox
      ref={inputRef}
      aria-label="Search cards"
      placeholder="Name, number or any word"
      value={query}
      // A query without results can become a title.
      maxLength={MAX_TITLE_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint="search"
      leading={
        <View style={styles.icon}>
          <AppIcon icon={Search} size={20} color="secondaryText" />
        </View>
      }
      trailing={
        query !== '' && <IconAction icon={CircleX} label="Clear search" onPress={clearQuery} />
      }
      onChangeText={onChange}
    />
  );
}

const styles = StyleSheet.create({ icon: { paddingHorizontal: SPACING.md } });
