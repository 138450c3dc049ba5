import { fireEvent, screen } from '@testing-library/react-native';

import { HOME } from '../constants/strings/home';
import { openApp } from './support/openApp';

test('the badge leads through the Store to the first grant', async () => {
  openApp();
  fireEvent.press(await screen.findByText('٨٠ أمرًا'));
  fireEvent.press(await screen.findByText('سجلّ الأوامر'));
  expect(await screen.findByText('هدية البداية')).toBeTruthy();
});

test('a crash shows the error screen, and retrying recovers', async () => {
  const fault = jest.spyOn(HOME.poems, 'hint').mockImplementation(() => {
    throw new Error('a fault while drawing Home');
  });
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  openApp();
  expect(await screen.findByText('حدث خطأ غير متوقّع')).toBeTruthy();
  fault.mockRestore();
  log.mockRestore();
  fireEvent.press(screen.getByText('أعد المحاولة'));
  expect(await screen.findByText('٨٠ أمرًا')).toBeTruthy();
});
