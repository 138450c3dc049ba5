import { Mutex } from 'async-mutex';

import type { Services } from '../ports';
import type { Autosaves } from '../storage/autosaves';
import type { Records } from '../storage/records';
import { photoOf } from './look';

const NAMES_IMAGES = /^(display|wardrobe|design:.*)$/;

/** Keeps picked photos and paid cards for as long as some record names them. */
export function createImageStore(
  { imageFiles, crypto }: Pick<Services, 'imageFiles' | 'crypto'>,
  records: Records,
  autosaves: Autosaves,
) {
  const sweeps = new Mutex();
  const unsettled = new Set<string>();

  /** Null where that cannot be known, because a record is unsaved or unreadable. */
  async function filesInUse() {
    if (!(await autosaves.saveAll())) return null;
    const display = await records.read('display');
    const wardrobe = await records.read('wardrobe');
    const designs = await records.readMany('design', await records.ids('design'));
    if (records.unreadableKeys.get().some((key) => NAMES_IMAGES.test(key))) return null;
    const dressed = [...(display ? [display] : []), ...(wardrobe?.looks ?? []), ...designs];
    return new Set([
      ...dressed.map(({ look }) => photoOf(look)?.file),
      ...designs.map(({ rendered }) => rendered?.file),
    ]);
  }

  async function removeUnused() {
    const files = (await imageFiles.list()).filter((file) => !unsettled.has(file));
    const used = files.length > 0 ? await filesInUse() : null;
    const unused = files.filter((file) => used?.has(file) === false);
    await Promise.all(unused.map((file) => imageFiles.remove(file)));
  }

  /** What a failed sweep leaves, the next one removes. */
  const sweep = () => sweeps.runExclusive(removeUnused).catch(() => {});

  return {
    sweep,
    read: (file: string) => imageFiles.read(file),
    /** No sweep touches the new file until it is settled, or the app is next opened. */
    async add(base64: string, extension: 'jpg' | 'png') {
      const file = `watad-${crypto.randomId()}.${extension}`;
      unsettled.add(file);
      await imageFiles.write(file, base64);
      return file;
    },
    /** Call it once a record names the file. */
    settle: (file: string) => void unsettled.delete(file),
  };
}

export type ImageStore = ReturnType<typeof createImageStore>;
