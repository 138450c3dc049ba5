import { StyleSheet } from 'react-native';

import { COMPOSER } from '../../constants/strings/composer';
import { COMMANDS, counted } from '../../constants/strings/numbers';
import { RENDER_COST } from '../../services/designs/card';
import { Button } from '../ui/Button';
import { Cluster } from '../ui/Cluster';
import type { Delivery } from './useDelivery';
import type { Rendering } from './useRender';

interface Props {
  isPaid: boolean;
  canRender: boolean;
  rendering: Rendering;
  delivery: Delivery;
}

export function CardActions({ isPaid, canRender, rendering, delivery: { deliver, busy } }: Props) {
  if (!isPaid) {
    return (
      <Button
        tone="primary"
        icon="image"
        label={COMPOSER.render}
        detail={counted(RENDER_COST, COMMANDS)}
        disabled={!canRender}
        busy={rendering.isBusy}
        onPress={rendering.render}
      />
    );
  }
  return (
    <Cluster>
      <Button
        tone="primary"
        icon="share-2"
        label={COMPOSER.share}
        busy={busy === 'share'}
        onPress={() => deliver('share')}
        style={styles.half}
      />
      <Button
        icon="download"
        label={COMPOSER.save}
        busy={busy === 'save'}
        onPress={() => deliver('save')}
        style={styles.half}
      />
    </Cluster>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
