import { renderHook } from '@testing-library/react-native';
import type { GestureResponderEvent } from 'react-native';
import { useDoubleTapGuard } from './useDoubleTapGuard';

const TOUCH_EVENT = {} as GestureResponderEvent;

function renderGuard() {
  const { result, rerender } = renderHook(useDoubleTapGuard, { initialProps: 'Add a card' });
  return {
    setContentKey: rerender,
    isTouchCaptured: () => result.current.onStartShouldSetResponderCapture?.(TOUCH_EVENT),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('captures a touch 299 ms after the view mounts', () => {
  const { isTouchCaptured } = renderGuard();

  jest.advanceTimersByTime(299);

  expect(isTouchCaptured()).toBe(true);
});

it('passes a touch on 300 ms after the view mounts', () => {
  const { isTouchCaptured } = renderGuard();

  jest.advanceTimersByTime(300);

  expect(isTouchCaptured()).toBe(false);
});

it('captures a touch again after the content key changes', () => {
  const { isTouchCaptured, setContentKey } = renderGuard();
  jest.advanceTimersByTime(300);

  setContentKey('Home');

  expect(isTouchCaptured()).toBe(true);
});
