import { fireEvent, screen } from '@testing-library/react-native';

import { openApp } from './support/openApp';

// al-Mutanabbī, punctuated as a website might.
const SADR = 'على قدر أهل العزم ، تأتي العزائم!';

const press = async (text) => fireEvent.press(await screen.findByText(text));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const typedSadr = () => screen.getByLabelText('الصدر').props.value;

async function pin(meter) {
  await press('البحر');
  fireEvent.press((await screen.findAllByText(meter)).at(-1));
}

async function scanSadr(verdict = 'الصدر · الطويل') {
  await press('زِن الشطر');
  await screen.findByText(verdict);
}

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

test('judging again keeps the punctuation, and text that it replaces can be had back', async () => {
  openApp('/meter');
  await type('الصدر', SADR);
  await scanSadr();
  await pin('الهزج');
  await screen.findByText(/بعيد عن وزن/);
  expect(typedSadr()).toBe(SADR);

  await type('الصدر', 'شطر لم يوزن بعد');
  await press('الطويل · موزون');
  await press('تراجع');
  expect(typedSadr()).toBe('شطر لم يوزن بعد');
});

describe('a poem’s verse', () => {
  const openInMeter = async () => fireEvent.press(await screen.findByLabelText('زِن البيت ١'));

  beforeEach(async () => {
    openApp('/poems/a?isNew=1');
    await type('صدر البيت ١', SADR);
    await openInMeter();
    await screen.findByLabelText('الصدر');
  });

  async function leaveAndReopen() {
    fireEvent.press(screen.getByLabelText('رجوع'));
    await openInMeter();
  }

  test('is not offered for a second charge because of its punctuation', async () => {
    await scanSadr();
    await leaveAndReopen();
    await screen.findByText('الصدر · الطويل');
    expect(screen.getByRole('button', { name: /زِن الشطر/ })).toBeDisabled();
    expect(typedSadr()).toBe(SADR);
  });

  test('is not paid for by a scan in the wrong meter, which was free', async () => {
    await pin('الهزج');
    await scanSadr(/بعيد عن وزن/);
    await leaveAndReopen();
    await screen.findByLabelText('الصدر');
    expect(screen.queryByText('الصدر · الطويل')).toBeNull();
    await scanSadr();
    expect(screen.getByText('٧٩')).toBeTruthy();
  });
});
