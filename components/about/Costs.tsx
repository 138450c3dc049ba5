import { ABOUT } from '../../constants/strings/about';
import { ACTION_NAMES } from '../../constants/strings/wallet';
import { INITIAL_GRANT } from '../../services/wallet/wallet';
import { PAID_ACTIONS } from '../../services/wallet/walletSchema';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ACTION_ICONS } from '../wallet/actionIcons';

export function Costs() {
  return (
    <Section title={ABOUT.costs}>
      <RowGroup>
        {PAID_ACTIONS.map((action) => (
          <ListRow
            key={action}
            icon={ACTION_ICONS[action]}
            title={ACTION_NAMES[action]}
            hint={ABOUT.costUnits[action]}
            end={<Text variant="label">{ABOUT.oneCommand}</Text>}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="muted">
        {ABOUT.costsNote(INITIAL_GRANT)}
      </Text>
    </Section>
  );
}
