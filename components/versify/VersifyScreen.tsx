import { StyleSheet, View } from 'react-native';

import { dayName } from '../../constants/strings/dates';
import { VERSIFY } from '../../constants/strings/rewording';
import { SPACE } from '../../constants/theme';
import { useResultScroll } from '../../hooks/useResultScroll';
import { Chip } from '../ui/Chip';
import { Cluster } from '../ui/Cluster';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { LeaveGuard } from '../ui/LeaveGuard';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { ACTION_ICONS } from '../wallet/actionIcons';
import { BalanceBadge } from '../wallet/BalanceBadge';
import { ProseForm } from './ProseForm';
import { useVersifying } from './useVersifying';
import { Versions } from './Versions';

export function VersifyScreen() {
  const { scrollRef, onFormLayout, showResult } = useResultScroll();
  const versifying = useVersifying(showResult);
  const { shown, commission } = versifying;
  const others = versifying.recents.filter(({ id }) => id !== shown?.id);

  return (
    <Screen title={VERSIFY.title} headerEnd={<BalanceBadge />} scrollRef={scrollRef}>
      <View style={styles.form} onLayout={onFormLayout}>
        <ProseForm versifying={versifying} />
      </View>
      {shown && <Versions key={shown.id} versions={shown.versions} />}
      {others.length > 0 && (
        <Section title={VERSIFY.recents}>
          <RowGroup>
            {others.map((recent) => (
              <ListRow
                key={recent.id}
                title={recent.outputVerses[0]}
                titleVariant="verseSmall"
                hint={`${recent.versions[0].hemistichs[0].formName} · ${dayName(recent.createdAt)}`}
                end={<Icon name="chevron-left" size={18} color="muted" />}
                onPress={() => versifying.reopen(recent)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {!shown && others.length === 0 && !commission.inputText && (
        <EmptyState
          icon={ACTION_ICONS.generate}
          title={VERSIFY.emptyTitle}
          hint={VERSIFY.emptyHint}
        >
          <Cluster style={styles.examples}>
            {VERSIFY.examples.map((inputText) => (
              <Chip
                key={inputText}
                label={inputText}
                onPress={() => versifying.edit({ inputText })}
              />
            ))}
          </Cluster>
        </EmptyState>
      )}
      <LeaveGuard when={versifying.hasUnkeptText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md },
  examples: { justifyContent: 'center' },
});
