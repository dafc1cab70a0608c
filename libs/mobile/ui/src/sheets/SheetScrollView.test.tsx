import { render } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { SheetScrollView } from './SheetScrollView';

it('scrolls to the label of the focused input when the keyboard has opened', () => {
  const focusedInput = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, 248) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput);
  render(
    <SheetScrollView contentStyle={undefined}>
      <TextInput />
    </SheetScrollView>,
  );

  DeviceEventEmitter.emit('keyboardDidShow', {});

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 200 });
});
