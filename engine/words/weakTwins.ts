/** The roots that differ from this one in one weak letter or hamza: dictionaries disagree on them. */
export function weakTwins(root: string): string[] {
  return [...root].flatMap((radical, place) =>
    'ويء'.includes(radical)
      ? [...'ويء'.replace(radical, '')].map(
          (other) => root.slice(0, place) + other + root.slice(place + 1),
        )
      : [],
  );
}
