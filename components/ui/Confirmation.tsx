import { ScrollView, StyleSheet } from 'react-native';

import { COMMON } from '../../constants/strings/common';
import { SPACE } from '../../constants/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** A dialog that asks before something costly or final. */
export function Confirmation(props: Props) {
  const { title, message, confirmLabel, destructive, onConfirm, onCancel } = props;
  return (
    <Overlay label={title} place="center" onClose={onCancel}>
      <Card style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.texts}>
          <Text role="heading" aria-level={2} variant="heading" centred>
            {title}
          </Text>
          <Text color="muted" centred>
            {message}
          </Text>
        </ScrollView>
        <Button
          tone={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
        />
        <Button label={COMMON.cancel} onPress={onCancel} />
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 360,
    gap: SPACE.sm,
    padding: SPACE.page,
  },
  texts: { gap: SPACE.xs, paddingBottom: SPACE.sm },
});
