import { act, render, screen } from '@testing-library/react-native';

import { importProgress } from '@/lib/realtime';

import { Applying } from './Applying';

const hear = (importId, done) => act(() => importProgress.tell({ importId, done, total: 1200 }));

test('the bar shows what the server says of this import, and nothing before it speaks', () => {
  render(<Applying importId="ours" count={1200} />);
  hear('from another phone', 1000);
  expect(screen.getByText('Importing 1,200 products…')).toBeTruthy();
  expect(screen.queryByRole('progressbar', { name: 'Import progress' })).toBeNull();

  hear('ours', 500);
  expect(screen.getByRole('progressbar', { name: 'Import progress' })).toHaveAccessibilityValue({
    now: 500,
    max: 1200,
    text: '500 of 1,200 rows',
  });
});
