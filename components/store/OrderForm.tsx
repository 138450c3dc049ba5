import { useLocalSearchParams } from 'expo-router';

import { formatPrice, QUANTITY_FAULTS, REVIEW, STORE } from '../../constants/strings/store';
import { useBalance } from '../../hooks/useBalance';
import { planOrder } from '../../services/purchases/order';
import type { Pack } from '../../services/purchases/ports';
import type { Interruption } from '../../services/purchases/purchases';
import { parseQuantity } from '../../services/purchases/quantity';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { BalanceCard } from './BalanceCard';
import { InterruptionNotice, PendingNotice } from './notices';
import { PackChoices } from './PackChoices';

/** Typed text, when there is any, takes the place of the pack. */
export interface Choice {
  pack: number;
  typed: string;
}

interface Props {
  packs: Pack[];
  isLoading: boolean;
  interruption: Interruption | null;
  choice: Choice;
  onChoose(choice: Choice): void;
  onOrder(quantity: number): void;
}

export function OrderForm({ packs, isLoading, interruption, choice, onChoose, onOrder }: Props) {
  const needed = Number(useLocalSearchParams<{ needed?: string }>().needed);
  const balance = useBalance();
  const isCustom = choice.typed.trim() !== '';
  const { quantity, fault } = parseQuantity(isCustom ? choice.typed : String(choice.pack));
  const order = quantity ? planOrder(quantity, packs) : null;

  const footer = (
    <>
      {interruption && <InterruptionNotice reason={interruption} />}
      <Button
        tone="primary"
        label={STORE.buy(quantity)}
        detail={order ? formatPrice(order) : undefined}
        busy={isLoading}
        disabled={!quantity}
        onPress={() => quantity && onOrder(quantity)}
      />
    </>
  );

  return (
    <Screen title={STORE.title} footer={footer}>
      <PendingNotice />
      {balance !== null && balance < needed && <Notice message={STORE.needed(needed)} />}
      <BalanceCard label={STORE.balance} />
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
