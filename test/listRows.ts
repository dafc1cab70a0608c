import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

function getTopOffset(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getTopOffset(element.parent);
}

/** Returns card rows in visual order. A virtualised list recycles rows, so tree order differs. */
export function listCardRows() {
  return screen
    .queryAllByHintText('Opens the card')
    .sort((left, right) => getTopOffset(left) - getTopOffset(right));
}
