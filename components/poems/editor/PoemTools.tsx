import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPOSER } from '../../../constants/strings/composer';
import { EDITOR } from '../../../constants/strings/poems';
import { SPACE } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { useCopy } from '../../../hooks/useCopy';
import type { Draft } from '../../../services/poems/draft';
import { isWritten, titleOf } from '../../../services/poems/poem';
import { writePoemText } from '../../../services/poems/poemText';
import type { IconName } from '../../ui/Icon';
import { Medallion } from '../../ui/Medallion';
import { Text } from '../../ui/Text';
import { Touchable, type TouchableProps } from '../../ui/Touchable';
import { PasteSheet } from './PasteSheet';
import { RemovePoemDialog } from './RemovePoemDialog';
import { useDraftPart } from './useDraftPart';

interface ToolProps extends Pick<TouchableProps, 'disabled' | 'onPress'> {
  icon: IconName;
  caption: string;
  label: string;
}

function Tool({ icon, caption, label, ...props }: ToolProps) {
  return (
    <Touchable {...props} aria-label={label} style={styles.tool}>
      <Medallion icon={icon} />
      <Text variant="caption" color="muted" centred maxFontSizeMultiplier={1.5}>
        {caption}
      </Text>
    </Touchable>
  );
}

/** What can be done with the poem as a whole. */
export function PoemTools({ draft }: { draft: Draft }) {
  const { textSharing } = useServices();
  const router = useRouter();
  const toast = useToast();
  const copy = useCopy();
  const [open, setOpen] = useState<'paste' | 'remove' | null>(null);
  const [pasted, setPasted] = useState('');
  const id = useDraftPart(draft, (poem) => poem.id);
  const title = useDraftPart(draft, titleOf);
  const isEmpty = useDraftPart(draft, (poem) => !poem.verses.some(isWritten));

  const close = () => setOpen(null);
  const makeImage = () =>
    router.navigate({ pathname: '/compose/[poemId]', params: { poemId: id } });
  const text = () => writePoemText(draft.poem.get());
  const share = () => textSharing.share(text()).catch(() => toast(EDITOR.shareFailed));

  return (
    <View style={styles.tools}>
      <Tool icon="image" {...COMPOSER.open} disabled={isEmpty} onPress={makeImage} />
      <Tool icon="clipboard" {...EDITOR.paste} onPress={() => setOpen('paste')} />
      <Tool icon="copy" {...EDITOR.copy} disabled={isEmpty} onPress={() => copy(text())} />
      <Tool icon="share-2" {...EDITOR.share} disabled={isEmpty} onPress={share} />
      <Tool icon="trash-2" {...EDITOR.remove} onPress={() => setOpen('remove')} />
      {open === 'paste' && (
        <PasteSheet draft={draft} text={pasted} onChangeText={setPasted} onClose={close} />
      )}
      {open === 'remove' && <RemovePoemDialog id={id} title={title} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', marginTop: SPACE.xs },
  tool: { flex: 1, alignItems: 'center' },
});
