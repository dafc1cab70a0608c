import { ListGroup, ModalSheet, RadioItem } from '@holdall/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface OptionSheetProps<Option> {
  title: string;
  message?: string;
  options: readonly Option[];
  selectedOption: Option;
  getLabel: (option: Option) => string;
  onSelect: (option: Option) => void;
  onClose: () => void;
}

/** Chooses one value of a setting, and closes. */
export function OptionSheet<Option extends string | number>({
  title,
  message,
  options,
  selectedOption,
  getLabel,
  onSelect,
  onClose,
}: OptionSheetProps<Option>): ReactElement {
  function selectOption(option: Option): void {
    onSelect(option);
    onClose();
  }

  return (
    <ModalSheet title={title} message={message} onDismiss={onClose}>
      <View role="radiogroup" aria-label={title}>
        <ListGroup>
          {options.map((option) => (
            <RadioItem
              key={option}
              title={getLabel(option)}
              isSelected={option === selectedOption}
              onPress={() => selectOption(option)}
            />
          ))}
        </ListGroup>
      </View>
    </ModalSheet>
  );
}
