import { useRef, useState } from 'react';
import { View } from 'react-native';

import type { NamedColor } from '../../../constants/palettes';
import { LOOKS } from '../../../constants/strings/looks';
import { RADIUS, SPACE } from '../../../constants/theme';
import { themedStyles } from '../../../hooks/useTheme';
import { withRecentColor } from '../../../services/looks/wardrobe';
import { Chip } from '../../ui/Chip';
import { Cluster } from '../../ui/Cluster';
import { Section } from '../../ui/Section';
import { Touchable } from '../../ui/Touchable';
import type { LookEditor } from '../useLookEditor';
import { ColorMixer } from './ColorMixer';

interface Props {
  title: string;
  editor: LookEditor;
  palette: NamedColor[];
  color: string;
  /** Set while `color` is only what an automatic choice gave. */
  isAutomatic?: boolean;
  onChange(color: string): void;
}

/** A curated palette that turns into a full mixer, and the colors last mixed. */
export function ColorPicker({ title, editor, palette, color, isAutomatic, onChange }: Props) {
  const styles = useStyles();
  const [isMixing, setMixing] = useState(false);
  const lastMixed = useRef<string | null>(null);
  const recents = editor.wardrobe.recentColors.map((hex) => ({
    color: hex,
    name: LOOKS.colorCode(hex),
  }));

  function mix(mixed: string) {
    editor.changeWardrobe((wardrobe) => withRecentColor(wardrobe, mixed, lastMixed.current));
    lastMixed.current = mixed;
    onChange(mixed);
  }

  function toggleMixer() {
    lastMixed.current = null;
    setMixing(!isMixing);
  }

  const dots = (label: string, choices: NamedColor[]) => (
    <Cluster role="radiogroup" aria-label={label} style={styles.dots}>
      {choices.map((choice) => {
        const isChosen = !isAutomatic && choice.color === color;
        return (
          <Touchable
            key={choice.color}
            role="radio"
            aria-label={choice.name}
            aria-checked={isChosen}
            onPress={() => onChange(choice.color)}
            style={styles.cell}
          >
            <View style={[styles.ring, isChosen && styles.chosen]}>
              <View style={[styles.dot, { backgroundColor: choice.color }]} />
            </View>
          </Touchable>
        );
      })}
    </Cluster>
  );

  return (
    <>
      <Section
        title={title}
        aside={
          <Chip
            role="checkbox"
            icon="sliders"
            label={LOOKS.mix}
            selected={isMixing}
            onPress={toggleMixer}
          />
        }
      >
        {isMixing ? <ColorMixer color={color} onChange={mix} /> : dots(title, palette)}
      </Section>
      {recents.length > 0 && (
        <Section title={LOOKS.recentColors}>{dots(LOOKS.recentColors, recents)}</Section>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  dots: { gap: 0, rowGap: SPACE.xs },
  cell: { width: '16.66%', alignItems: 'center' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.full },
  chosen: { borderColor: colors.ink },
  dot: {
    width: 38,
    height: 38,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.selected,
  },
}));
