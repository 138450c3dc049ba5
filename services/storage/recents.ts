import type { RecordKind, Stored } from './schema';

const MAX_RECENTS = 20;

/** The kinds of record that are lists, newest first. */
export type ListKind = {
  [Kind in RecordKind]: Stored<Kind> extends unknown[] ? Kind : never;
}[RecordKind];

export type ListItem<Kind extends ListKind> = Stored<Kind> extends (infer Item)[] ? Item : never;

/** The list with this item at its head, once, and the oldest dropped to keep it bounded. */
export function withRecent<Item>(items: Item[], item: Item, identify: (item: Item) => string) {
  const others = items.filter((other) => identify(other) !== identify(item));
  return [item, ...others].slice(0, MAX_RECENTS);
}
