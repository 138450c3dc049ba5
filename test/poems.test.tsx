import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { writePoemText } from '../services/poems/poemText';
import { openApp } from './support/openApp';
import { launchPoems, SHAFII } from './support/poems';

async function typeInNewPoem(text) {
  const services = openApp('/poems');
  fireEvent.press(await screen.findByText('قصيدة جديدة'));
  fireEvent.changeText(await screen.findByLabelText('صدر البيت ١'), text);
  return services;
}

test('a pasted poem is scanned whole, and then listed with its meter', async () => {
  await typeInNewPoem(writePoemText(SHAFII));
  fireEvent.press(screen.getByText('زِن القصيدة'));
  fireEvent.press(await screen.findByText('ابدأ (٤ أوامر)'));
  expect(await screen.findByText('رويّها الهمزة')).toBeTruthy();
  expect(screen.getByText('٧٦')).toBeTruthy();
  fireEvent.press(screen.getByLabelText('رجوع'));
  expect(await screen.findByText('الشافعي، الوافر، بيتان')).toBeTruthy();
});

test('leaving the app saves what was just typed, without waiting for a pause', async () => {
  AppState.addEventListener.mockClear();
  const { storage } = await typeInNewPoem('قفا نبك');
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  expect(await launchPoems(storage).list()).toEqual([]);
  await act(async () => listeners.forEach(([, listener]) => listener('background')));
  expect(await launchPoems(storage).list()).toMatchObject([{ title: 'قفا نبك' }]);
});
