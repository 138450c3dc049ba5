import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { EXAMPLE_VERSES } from '../../constants/exampleVerses';
import { findMeter } from '../../constants/meters';
import { HOME } from '../../constants/strings/home';
import { usePoems } from '../../contexts/PoemsContext';
import type { Poems } from '../../services/poems/poems';
import type { VerseText } from '../../services/poems/poemSchema';
import { favouriteVerseOfDay } from '../../services/poems/verseSequence';
import { Card } from '../ui/Card';
import { Couplet } from '../ui/Couplet';
import { Text } from '../ui/Text';

type DailyVerse = VerseText & { credits: (string | undefined)[] };

async function verseOfDay(poems: Poems, day: number): Promise<DailyVerse> {
  const favourite = await favouriteVerseOfDay(poems, day).catch(() => null);
  if (favourite) return { ...favourite, credits: [favourite.poet, favourite.title] };
  const example = EXAMPLE_VERSES[day % EXAMPLE_VERSES.length];
  return { ...example, credits: [example.poet, findMeter('classical', example.meter)?.name] };
}

export function VerseOfTheDay() {
  const poems = usePoems();
  const isFocused = useIsFocused();
  const [verse, setVerse] = useState<DailyVerse | null>(null);

  useEffect(() => {
    if (isFocused) void verseOfDay(poems, differenceInCalendarDays(new Date(), 0)).then(setVerse);
  }, [poems, isFocused]);

  if (!verse) return null;

  return (
    <Card tone="band">
      <Text role="heading" aria-level={2} variant="caption" color="muted" centred>
        {HOME.verseOfTheDay}
      </Text>
      <Couplet sadr={verse.sadr} ajuz={verse.ajuz} />
      <Text variant="caption" color="muted" centred>
        {verse.credits.filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}
