import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from '../../services/device/keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const settle = () => new Promise((resume) => setTimeout(resume));

test('a hold that is released before it is granted is still let go', async () => {
  let grant;
  activateKeepAwakeAsync.mockReturnValue(new Promise((resolve) => (grant = resolve)));
  keepAwake()();
  await settle();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  grant();
  await settle();
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});
