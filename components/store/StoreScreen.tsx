import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { usePurchases } from '../../contexts/PurchasesContext';
import { useServices } from '../../contexts/ServicesContext';
import { useObserved } from '../../hooks/useObserved';
import { planOrder, type Order } from '../../services/purchases/order';
import { isOwed } from '../../services/purchases/purchases';
import { OrderForm, type Choice } from './OrderForm';
import { OrderReview } from './OrderReview';
import { FEATURED_PACKS } from './PackChoices';
import { PaymentRefused, PaymentWaiting } from './PaymentTrouble';
import { PaymentUnderWay } from './PaymentUnderWay';
import { PurchaseSuccess } from './PurchaseSuccess';
import { usePacks } from './usePacks';

export function StoreScreen() {
  const { network } = useServices();
  const purchases = usePurchases();
  const state = useObserved(purchases.state);
  const { shelf, reload } = usePacks();
  const [choice, setChoice] = useState<Choice>({ pack: FEATURED_PACKS[1], typed: '' });
  const [reviewed, setReviewed] = useState<Order | null>(null);

  useEffect(() => () => purchases.dismiss(), [purchases]);
  useEffect(() => {
    if (state.interruption === 'offline') return network.onOnline(purchases.dismiss);
  }, [network, purchases, state.interruption]);

  function choose(next: Choice) {
    purchases.dismiss();
    setChoice(next);
  }

  function review(quantity: number) {
    Keyboard.dismiss();
    const order = planOrder(quantity, shelf.packs);
    if (order) setReviewed(order);
    else reload();
  }

  function pay(order: Order) {
    setReviewed(null);
    void purchases.buy(order);
  }

  function currentView() {
    const { progress, waiting, refused, credited, interruption } = state;
    if (progress) return <PaymentUnderWay {...progress} />;
    if (refused) return <PaymentRefused {...refused} />;
    if (waiting && isOwed(waiting.reason)) return <PaymentWaiting {...waiting} />;
    if (credited > 0) return <PurchaseSuccess {...state} onOrder={review} />;
    return (
      <OrderForm
        shelf={shelf}
        interruption={interruption}
        choice={choice}
        onChoose={choose}
        onOrder={review}
      />
    );
  }

  return (
    <>
      {currentView()}
      {reviewed && (
        <OrderReview
          order={reviewed}
          onPay={() => pay(reviewed)}
          onClose={() => setReviewed(null)}
        />
      )}
    </>
  );
}
