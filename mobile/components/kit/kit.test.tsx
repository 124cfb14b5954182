import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { confirm, hideToast, showToast } from '@/stores/overlays';

import { Button, CodeEntry, Overlays, Select, Sheet, Stepper } from '.';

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

test('a question and a toast each show once, also while a sheet is open', async () => {
  render(
    <>
      <Overlays />
      <Sheet visible title="Edit" onClose={jest.fn()} />
    </>,
  );
  let answer;
  await act(async () => {
    showToast({ message: 'Saved' });
    answer = confirm({ title: 'Sure?', confirmLabel: 'Yes' });
  });
  expect(screen.getAllByText('Saved')).toHaveLength(1);
  press('Yes');
  await expect(answer).resolves.toBe(true);
  await act(async () => hideToast());
});
