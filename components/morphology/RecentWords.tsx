import { MORPHOLOGY } from '../../constants/strings/morphology';
import type { MorphResult } from '../../services/morphology/morphResult';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

interface Props {
  recents: MorphResult[];
  onOpen(recent: MorphResult): void;
}

const Aside = ({ text }: { text: string }) => (
  <Text variant="caption" color="muted">
    {text}
  </Text>
);

export function RecentWords({ recents, onOpen }: Props) {
  return (
    <Section title={MORPHOLOGY.recents} aside={<Aside text={MORPHOLOGY.recentsAreFree} />}>
      <RowGroup>
        {recents.map((recent) => (
          <ListRow
            key={recent.id}
            title={recent.word}
            titleVariant="verseSmall"
            end={<Aside text={recent.analyses[0].root || recent.analyses[0].pos} />}
            onPress={() => onOpen(recent)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
