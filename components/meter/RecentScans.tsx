import { METER } from '../../constants/strings/meter';
import type { RecentScan, ScanQuery } from '../../services/scanning/scanSchema';
import { Icon } from '../ui/Icon';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Section } from '../ui/Section';

interface Props {
  scans: RecentScan[];
  onOpen(query: ScanQuery): void;
}

export function RecentScans({ scans, onOpen }: Props) {
  return (
    <Section title={METER.recents}>
      <RowGroup>
        {scans.map(({ query, meterName, isSound }) => (
          <ListRow
            key={`${query.sadr}|${query.ajuz}`}
            title={query.sadr || query.ajuz}
            titleVariant="verseSmall"
            hint={METER.recentVerdict(meterName, isSound)}
            end={<Icon name="chevron-left" size={18} color="muted" />}
            onPress={() => onOpen(query)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
