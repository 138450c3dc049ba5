import { useLocalSearchParams } from 'expo-router';

import { formatPrice, QUANTITY_FAULTS, REVIEW, STORE } from '../../constants/strings/store';
import { useBalance } from '../../hooks/useBalance';
import { planOrder } from '../../services/purchases/order';
import type { Interruption } from '../../services/purchases/purchases';
import { parseQuantity } from '../../services/purchases/quantity';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { BalanceCard } from './BalanceCard';
import { InterruptionNotice, PendingNotice } from './notices';
import { PackChoices } from './PackChoices';
import type { Shelf } from './usePacks';

/** Typed text, when there is any, takes the place of the pack. */
export interface Choice {
  pack: number;
  typed: string;
}

interface Props {
  shelf: Shelf;
  interruption: Interruption | null;
  choice: Choice;
  onChoose(choice: Choice): void;
  onOrder(quantity: number): void;
}

export function OrderForm({ shelf, interruption, choice, onChoose, onOrder }: Props) {
  const { packs, status } = shelf;
  const needed = Number(useLocalSearchParams<{ needed?: string }>().needed);
  const balance = useBalance();
  const isCustom = choice.typed.trim() !== '';
  const { quantity, fault } = parseQuantity(isCustom ? choice.typed : String(choice.pack));
  const order = quantity ? planOrder(quantity, packs) : null;
  const obstacle = status === 'offline' || status === 'unavailable' ? status : interruption;

  const standing = (
    <>
      <PendingNotice />
      {balance !== null && balance < needed && <Notice message={STORE.needed(needed)} />}
      <BalanceCard label={STORE.balance} />
    </>
  );
  if (status === 'notOnSale') {
    return (
      <Screen title={STORE.title}>
        {standing}
        <EmptyState icon="shopping-bag" title={STORE.notOnSale} hint={STORE.notOnSaleHint} />
      </Screen>
    );
  }

  const footer = (
    <>
      {obstacle && <InterruptionNotice reason={obstacle} />}
      <Button
        tone="primary"
        label={STORE.buy(quantity)}
        detail={order ? formatPrice(order) : undefined}
        busy={status === 'loading'}
        disabled={!quantity}
        onPress={() => quantity && onOrder(quantity)}
      />
    </>
  );

  return (
    <Screen title={STORE.title} footer={footer}>
      {standing}
      <Section title={STORE.packs}>
        <PackChoices
          packs={packs}
          chosen={isCustom ? null : choice.pack}
          onChoose={(pack) => onChoose({ pack, typed: '' })}
        />
      </Section>
      <Field
        label={STORE.custom}
        placeholder={STORE.customExample}
        inputMode="numeric"
        enterKeyHint="done"
        value={choice.typed}
        error={fault && QUANTITY_FAULTS[fault]}
        onChangeText={(typed) => onChoose({ ...choice, typed })}
      />
      {order && order.payments > 1 && (
        <Text variant="caption" color="muted">
          {REVIEW.split(order.payments)}
        </Text>
      )}
      <Notice message={STORE.terms} />
    </Screen>
  );
}
