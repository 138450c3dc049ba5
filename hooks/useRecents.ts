import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { COMMON } from '../constants/strings/common';
import { useRecords } from '../contexts/RecordsContext';
import { useToast } from '../contexts/ToastContext';
import { withRecent, type ListItem, type ListKind } from '../services/storage/recents';
import type { Stored } from '../services/storage/schema';

/** A bounded cache of paid results. Items that `identify` names alike replace one another. */
export function useRecents<Kind extends ListKind>(
  kind: Kind,
  identify: (item: ListItem<Kind>) => string,
) {
  type Item = ListItem<Kind>;
  const records = useRecords();
  const toast = useToast();
  const [recents, setRecents] = useState<Item[]>([]);

  useFocusEffect(
    useCallback(() => {
      records.read(kind).then(
        (stored) => setRecents((stored ?? []) as Item[]),
        () => setRecents([]),
      );
    }, [records, kind]),
  );

  async function store(item: Item) {
    const items = withRecent(((await records.read(kind)) ?? []) as Item[], item, identify);
    setRecents(items);
    await records.write(kind, items as Stored<Kind>);
  }

  const remember = (item: Item) => store(item).catch(() => toast(COMMON.recentNotKept));

  return { recents, remember };
}
