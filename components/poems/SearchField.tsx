import { View } from 'react-native';

import { POEMS_TEXT } from '../../constants/strings/poems';
import { RADIUS, ROW, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { MAX_QUERY_LENGTH } from '../../services/poems/search';
import { GlyphButton } from '../ui/GlyphButton';
import { Icon } from '../ui/Icon';
import { Input } from '../ui/Input';

export function SearchField({ value, onChange }: { value: string; onChange(text: string): void }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Icon name="search" size={18} color="muted" />
      <Input
        label={POEMS_TEXT.search}
        placeholder={POEMS_TEXT.searchHint}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <GlyphButton
          icon="x"
          color="muted"
          label={POEMS_TEXT.clearSearch}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    ...ROW,
    gap: SPACE.sm,
    minHeight: 48,
    paddingStart: SPACE.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: { flex: 1 },
}));
