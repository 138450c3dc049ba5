import { fireEvent, screen } from '@testing-library/react-native';

import { VERSIFY } from '../constants/strings/rewording';
import { openApp } from './support/openApp';

test('a suggestion fills the broken field', async () => {
  openApp('/meter');
  // al-Mutanabbī's verse, with one word changed.
  const verse = 'على قدر أهل العزم تأتي العزائم * وتأتي على قدر الكرماء المكارم';
  fireEvent.changeText(await screen.findByLabelText('الصدر'), verse);
  fireEvent.press(screen.getByText('زِن البيت'));
  fireEvent.press((await screen.findAllByTestId('suggestion'))[0]);
  expect(screen.getByDisplayValue('وتأتي على قدر الكِرام المكارم')).toBeTruthy();
});

test('prose becomes verse for one command, and is saved as a poem', async () => {
  openApp('/versify');
  fireEvent.press(await screen.findByText(VERSIFY.examples[0]));
  fireEvent.press(screen.getByText('انظِمه شعرًا'));
  fireEvent.press(await screen.findByText('احفظه قصيدة'));
  expect(await screen.findByText('افتح القصيدة')).toBeTruthy();
  expect(screen.getByText('٧٩')).toBeTruthy();
});
