import { joinLines } from '@holdall/domain';
import type { RecognizedPage } from '@holdall/features';
import {
  ActionButton,
  AppText,
  CheckIndicator,
  HeaderAction,
  ListGroup,
  ListItem,
  ScreenFooter,
  ScreenHeader,
  ScreenLayout,
  ScreenScrollView,
  SPACING,
} from '@holdall/ui';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScannedText } from '../../editor/editorInput';
import { HighlightedPage } from '../HighlightedPage';

const IMAGE_HEIGHT = 180;

interface LinePickerProps {
  page: RecognizedPage;
  inputLabel: string | undefined;
  /** Without text, only the photo is attached. */
  onSubmit: (scannedText?: ScannedText) => void;
  onRetake: () => void;
}

export function LinePicker({
  page,
  inputLabel,
  onSubmit,
  onRetake,
}: LinePickerProps): ReactElement {
  const [selectedIndexes, setSelectedIndexes] = useState<number[]>([]);
  const selectedLines = page.lines.filter((_line, index) => selectedIndexes.includes(index));
  const hasSelection = selectedLines.length > 0;
  const isAllSelected = selectedLines.length === page.lines.length;
  const text = joinLines(selectedLines);

  function toggleLine(lineIndex: number): void {
    setSelectedIndexes((indexes) =>
      indexes.includes(lineIndex)
        ? indexes.filter((index) => index !== lineIndex)
        : [...indexes, lineIndex],
    );
  }

  return (
    <ScreenLayout>
      <ScreenHeader
        variant="bar"
        title="Pick lines"
        leading={<HeaderAction label="Retake" onPress={onRetake} />}
        trailing={
          <HeaderAction
            label={isAllSelected ? 'None' : 'All'}
            accessibleLabel={isAllSelected ? 'Select none' : 'Select all'}
            onPress={() => setSelectedIndexes(isAllSelected ? [] : [...page.lines.keys()])}
          />
        }
      />
      <ScreenScrollView contentStyle={styles.content}>
        <HighlightedPage
          page={page}
          highlights={selectedLines.flatMap(({ frame }) => (frame ? { frame } : []))}
          height={IMAGE_HEIGHT}
          label="The photo, with the picked lines highlighted"
        />
        <AppText variant="caption" color="secondaryText">
          Read on this phone. The photo is attached to the card, and all of its text is searchable.
        </AppText>
        <ListGroup>
          {page.lines.map((line, index) => (
            <ListItem
              key={index}
              isCompact
              role="checkbox"
              aria-checked={selectedIndexes.includes(index)}
              leading={<CheckIndicator isChecked={selectedIndexes.includes(index)} />}
              title={line.text}
              onPress={() => toggleLine(index)}
            />
          ))}
        </ListGroup>
      </ScreenScrollView>
      <ScreenFooter>
        {hasSelection && inputLabel !== undefined && (
          <ActionButton
            label={`Add to ${inputLabel}`}
            onPress={() => onSubmit({ text, destination: 'focusedInput' })}
          />
        )}
        {hasSelection ? (
          <ActionButton
            label="Add to Notes"
            variant={inputLabel === undefined ? 'primary' : 'secondary'}
            onPress={() => onSubmit({ text, destination: 'notes' })}
          />
        ) : (
          <ActionButton label="Just attach the photo" variant="secondary" onPress={onSubmit} />
        )}
      </ScreenFooter>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.md } });
