import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from './Button';

function Steps({ onStep }) {
  const [step, setStep] = useState(1);
  return (
    <Button
      label={`Step ${step}`}
      onPress={() => {
        onStep(step);
        setStep(step + 1);
      }}
    />
  );
}

let clock = 0;
function tap(afterMs, pageX = 100) {
  clock += afterMs;
  fireEvent.press(screen.getByRole('button'), {
    nativeEvent: { timestamp: clock, pageX, pageY: 700 },
  });
}

test.each([
  ['a double tap', [200], [1]],
  ['a later tap', [600], [1, 2]],
  ['a quick tap elsewhere', [200, 220], [1, 2]],
])('%s on a button that changes takes the steps meant', (_, second, steps) => {
  const onStep = jest.fn();
  render(<Steps onStep={onStep} />);
  tap(5000);
  tap(...second);
  expect(onStep.mock.calls.flat()).toEqual(steps);
});

test('a button that stays as it is takes every tap of a run', () => {
  const onPress = jest.fn();
  render(<Button label="One more" onPress={onPress} />);
  [5000, 100, 100].forEach((afterMs) => tap(afterMs));
  expect(onPress).toHaveBeenCalledTimes(3);
});
