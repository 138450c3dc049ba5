import { formatPrice, REVIEW, STORE } from '../../constants/strings/store';
import type { Order } from '../../services/purchases/order';
import { Button } from '../ui/Button';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  order: Order;
  onPay(): void;
  onClose(): void;
}

/** The last look before paying. On the Store itself the keyboard can hide the terms. */
export function OrderReview({ order, onPay, onClose }: Props) {
  const isSplit = order.payments > 1;
  const total = formatPrice(order);
  return (
    <Sheet
      title={REVIEW.title}
      onClose={onClose}
      footer={<Button tone="primary" label={REVIEW.pay} detail={total} onPress={onPay} />}
    >
      <Notice message={STORE.terms} />
      {isSplit && (
        <Notice icon="layers" title={REVIEW.split(order.payments)} message={REVIEW.splitHint} />
      )}
      <RowGroup>
        {order.parts.map(({ pack, count }) => (
          <ListRow
            key={pack.quantity}
            title={REVIEW.part(pack.quantity, count)}
            titleVariant={isSplit ? 'body' : 'strong'}
            end={<Text>{formatPrice({ ...pack, price: pack.price * count })}</Text>}
          />
        ))}
        {isSplit && <ListRow title={REVIEW.total} end={<Text variant="strong">{total}</Text>} />}
      </RowGroup>
    </Sheet>
  );
}
