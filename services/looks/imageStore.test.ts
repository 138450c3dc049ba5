import { expect, test } from 'vitest';

import { memoryImageFiles } from '../../test/support/memoryImages';
import { memoryServices } from '../../test/support/memoryServices';
import { newDesign } from '../designs/card';
import { FIRST_DISPLAY } from '../display/displaySettings';
import { createAutosaves } from '../storage/autosaves';
import { createRecords } from '../storage/records';
import { createImageStore } from './imageStore';
import { DEFAULT_LOOK } from './readyLooks';

const withPhoto = (file) => ({
  ...DEFAULT_LOOK,
  background: {
    type: 'photo',
    file,
    shadow: '#000000',
    highlight: '#FFFFFF',
    x: 0,
    y: 0,
    zoom: 1,
    dim: 0,
    blur: 0,
  },
});

function setUp(...names) {
  const services = { ...memoryServices(), imageFiles: memoryImageFiles(names) };
  const records = createRecords(services);
  const autosaves = createAutosaves(records);
  const images = createImageStore(services, records, autosaves);
  const swept = () => images.sweep().then(services.imageFiles.list);
  return { ...services, records, autosaves, images, swept };
}

test('a sweep keeps what the display, a saved look or a design names, saved yet or not', async () => {
  const { records, autosaves, swept } = setUp('wall', 'look', 'card', 'paid', 'stray');
  const design = {
    ...newDesign({ id: 'p', verses: [] }),
    look: withPhoto('card'),
    rendered: { file: 'paid', of: 1 },
  };
  await records.write('design', design, 'p');
  await records.write('wardrobe', {
    looks: [{ name: 'ليل', look: withPhoto('look') }],
    recentColors: [],
  });
  (await autosaves.open('display', FIRST_DISPLAY)).change((held) => ({
    ...held,
    look: withPhoto('wall'),
  }));
  expect(await swept()).toEqual(['wall', 'look', 'card', 'paid']);

  await autosaves.remove('design', 'p');
  expect(await swept()).toEqual(['wall', 'look']);
});

test('a new file is safe until it is settled', async () => {
  const { images, swept } = setUp();
  const file = await images.add('', 'png');
  expect(await swept()).toEqual([file]);
  images.settle(file);
  expect(await swept()).toEqual([]);
});

test('nothing is removed while a record that might name it is unreadable', async () => {
  const { storage, swept } = setUp('paid');
  storage.rows.set('design:p', '{');
  expect(await swept()).toEqual(['paid']);
});

test('nothing is removed while a record cannot be saved', async () => {
  const { storage, autosaves, swept } = setUp('wall');
  storage.setItem = () => Promise.reject(new Error('full'));
  (await autosaves.open('display', FIRST_DISPLAY)).change((held) => ({
    ...held,
    look: withPhoto('wall'),
  }));
  expect(await swept()).toEqual(['wall']);
});
