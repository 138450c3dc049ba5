import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useState } from 'react';

import { EXAMPLE_VERSES } from '../../constants/exampleVerses';
import { HOME } from '../../constants/strings/home';
import { Card } from '../ui/Card';
import { Couplet } from '../ui/Couplet';
import { Text } from '../ui/Text';

export function VerseOfTheDay() {
  const [day] = useState(() => differenceInCalendarDays(new Date(), 0));
  const verse = EXAMPLE_VERSES[day % EXAMPLE_VERSES.length];
  return (
    <Card tone="band">
      <Text role="heading" aria-level={2} variant="caption" color="muted" centred>
        {HOME.verseOfTheDay}
      </Text>
      <Couplet sadr={verse.sadr} ajuz={verse.ajuz} />
      <Text variant="caption" color="muted" centred>
        {verse.poet}
      </Text>
    </Card>
  );
}
