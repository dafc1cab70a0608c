import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, openTemplate, renderApp, runAndSettle } from '../../../../../test/renderApp';

const LABELS = ['Title', 'Brand', 'Model', 'Purchase date', 'Price', 'Warranty ends', 'Notes'];

/** TextBox creates its focus handler on each render. */
function listFocusHandlers() {
  return LABELS.map((label) => screen.getByLabelText(label).props.onFocus);
}

it('renders only the edited field for a keystroke', async () => {
  const { fakes } = await renderApp();
  await openTemplate('Home', 'Appliance');
  await enterText('Model', 'DW');
  // The first stored draft renders the editor once.
  await runAndSettle(() => fakes.appLifecycle.setState('inactive'));
  const previousHandlers = listFocusHandlers();

  await runAndSettle(() => fireEvent.changeText(screen.getByLabelText('Model'), 'DW-'));

  const handlers = listFocusHandlers();
  expect(LABELS.filter((_label, index) => handlers[index] !== previousHandlers[index])).toEqual([
    'Model',
  ]);
});
