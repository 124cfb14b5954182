import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import {
  Alert,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
} from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { confirm, hideToast, showToast } from '@/stores/overlays';

import { Button, CodeEntry, Overlays, Screen, Select, Sheet, Stepper } from '.';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a pasted code is cleaned, and completes once', () => {
  const onComplete = jest.fn();
  function Entry() {
    const [value, onChange] = useState('');
    return <CodeEntry label="Code" length={6} {...{ value, onChange, onComplete }} />;
  }
  render(<Entry />);
  fireEvent.changeText(screen.getByLabelText('Code'), 'Code: 123 456');
  fireEvent.changeText(screen.getByLabelText('Code'), '1234567');
  expect(onComplete.mock.calls).toEqual([['123456']]);
});

test('a stepper above its limit can only come down, straight to the limit', () => {
  const onChange = jest.fn();
  render(<Stepper label="bread" value={5} max={2} onChange={onChange} />);
  press('Increase bread');
  press('Decrease bread');
  expect(onChange.mock.calls).toEqual([[2]]);
});

test('a busy button takes no second press', () => {
  const onPress = jest.fn();
  render(<Button label="Save" busy onPress={onPress} />);
  press('Save');
  expect(onPress).not.toHaveBeenCalled();
});

test('a long list of choices can be searched', () => {
  const onChange = jest.fn();
  const options = Array.from({ length: 40 }, (_, n) => ({ value: `v${n}`, label: `Town ${n}` }));
  render(<Select label="Town" options={options} value={null} onChange={onChange} />);
  press('Town: Choose');
  fireEvent.changeText(screen.getByLabelText('Search'), 'town 39');
  fireEvent.press(screen.getByRole('radio'));
  expect(onChange).toHaveBeenCalledWith('v39');
});

test('a toast shows once, also while a sheet is open', async () => {
  render(
    <>
      <Overlays />
      <Sheet visible title="Edit" onClose={jest.fn()} />
    </>,
  );
  act(() => showToast({ message: 'Saved' }));
  expect(screen.getAllByText('Saved')).toHaveLength(1);
  await act(async () => hideToast());
});

test.each([
  ['Yes', true],
  ['Cancel', false],
])("answering %s in the system's alert gives %s", async (label, expected) => {
  const alert = jest.spyOn(Alert, 'alert');
  const answer = confirm({ title: 'Sure?', confirmLabel: 'Yes' });
  alert.mock.lastCall[2].find(({ text }) => text === label).onPress();
  await expect(answer).resolves.toBe(expected);
});

test('a screen gives way to the keyboard, and takes all of its room back', async () => {
  render(<Screen />);
  const frame = () => screen.UNSAFE_getByType(KeyboardAvoidingView).children[0];
  const keyboard = (change, screenY) =>
    act(async () => {
      for (const moment of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
        DeviceEventEmitter.emit(`keyboard${moment}${change}`, { endCoordinates: { screenY } });
      }
    });
  const nativeEvent = { layout: { y: 0, height: 800 } };
  await act(() => frame().props.onLayout({ nativeEvent, persist: () => {} }));

  await keyboard('Show', 500);
  expect(StyleSheet.flatten(frame().props.style).paddingBottom).toBe(300);
  // Android reports the height between its system bars here.
  await keyboard('Hide', 728);
  expect(StyleSheet.flatten(frame().props.style).paddingBottom).toBe(0);
});

test('a swipe down its title closes a sheet', () => {
  const onClose = jest.fn();
  render(<Sheet visible title="Edit" onClose={onClose} />);
  fireGestureHandler(getByGestureTestId('swipe-down'));
  expect(onClose).toHaveBeenCalledTimes(1);
});
