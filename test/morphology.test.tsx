import { fireEvent, screen } from '@testing-library/react-native';

import { openApp } from './support/openApp';

test('a word is analysed for one command', async () => {
  openApp('/morphology');
  fireEvent.changeText(await screen.findByLabelText('الكلمة'), 'واستغفروا');
  fireEvent.press(screen.getByText('حلّل'));
  expect(await screen.findByText('واو الجماعة')).toBeTruthy();
  expect(await screen.findByText('٧٩')).toBeTruthy();
  fireEvent.press(screen.getByRole('tab', { name: 'فعل أمر' }));
  expect(screen.getByTestId('word-pattern')).toHaveTextContent('اسْتَفْعِلْ');
});
