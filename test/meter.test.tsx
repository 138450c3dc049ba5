import { fireEvent, screen } from '@testing-library/react-native';

import { openApp } from './support/openApp';

test('a broken verse gets a red foot and a haptic, for two commands', async () => {
  const haptics = { tap: jest.fn(), warning: jest.fn() };
  openApp('/meter', { haptics });
  // al-Mutanabbī's verse, with one word changed.
  const verse = 'على قدر أهل العزم تأتي العزائم * وتأتي على قدر الكرماء المكارم';
  fireEvent.changeText(await screen.findByLabelText('الصدر'), verse);
  fireEvent.press(screen.getByText('زِن البيت'));
  expect(await screen.findAllByTestId('broken-foot')).toHaveLength(1);
  expect(await screen.findByText('٧٨')).toBeTruthy();
  expect(haptics.tap).toHaveBeenCalledTimes(1);
  expect(haptics.warning).toHaveBeenCalledTimes(1);
});
