import { useState } from 'react';

import { CREDITS, type CreditGroup } from '../../constants/credits';
import { ABOUT } from '../../constants/strings/about';
import { Icon } from '../ui/Icon';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function Credits() {
  const [open, setOpen] = useState<CreditGroup | null>(null);
  return (
    <Section title={ABOUT.credits}>
      <Text variant="caption" color="muted">
        {ABOUT.modelWritten}
      </Text>
      <RowGroup>
        {CREDITS.map((group) => (
          <ListRow
            key={group.title}
            title={group.title}
            end={<Icon name="chevron-left" size={18} color="muted" />}
            onPress={() => setOpen(group)}
          />
        ))}
      </RowGroup>
      {open && (
        <Sheet title={open.title} onClose={() => setOpen(null)}>
          <RowGroup>
            {open.entries.map(({ works, licence }) => (
              <ListRow key={works} title={works} titleVariant="body" hint={licence} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Section>
  );
}
