import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DISPLAY } from '../../constants/strings/display';
import { arabicDigits, counted, MINUTES } from '../../constants/strings/numbers';
import { INTERVAL, parseInterval } from '../../services/display/displaySettings';
import { Chip } from '../ui/Chip';
import { Cluster } from '../ui/Cluster';
import { Field, FieldError } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Stepper } from '../ui/Stepper';

const QUICK_MINUTES = [1, 2, 5, 10, 15, 30, 60, 120];

interface Props {
  minutes: number;
  onChange(minutes: number): void;
}

export function IntervalPanel({ minutes, onChange }: Props) {
  // The interval from before the typing began, to go back to: ١٢١ passes through ١ and ١٢.
  const [typing, setTyping] = useState<{ text: string; before: number } | null>(null);
  const isWrong = typing !== null && parseInterval(typing.text) === null;

  function type(text: string) {
    const before = typing?.before ?? minutes;
    setTyping({ text, before });
    onChange(parseInterval(text) ?? before);
  }

  function choose(chosen: number) {
    setTyping(null);
    onChange(chosen);
  }

  return (
    <>
      <Section title={DISPLAY.interval}>
        <Stepper {...INTERVAL} label={DISPLAY.minutes} value={minutes} onChange={choose}>
          <Field
            hideLabel
            label={DISPLAY.minutes}
            variant="title"
            value={typing?.text ?? arabicDigits(minutes)}
            keyboardType="number-pad"
            returnKeyType="done"
            maxLength={8}
            selectTextOnFocus
            onChangeText={type}
            onBlur={() => !isWrong && setTyping(null)}
            containerStyle={styles.field}
            style={styles.number}
          />
        </Stepper>
        {isWrong && <FieldError message={DISPLAY.badInterval} />}
      </Section>
      <Cluster role="radiogroup" aria-label={DISPLAY.quickIntervals}>
        {QUICK_MINUTES.map((quick) => (
          <Chip
            key={quick}
            label={counted(quick, MINUTES)}
            selected={quick === minutes}
            onPress={() => choose(quick)}
            style={styles.chip}
          />
        ))}
      </Cluster>
      <Notice icon="sun" message={DISPLAY.staysAwake} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  number: { textAlign: 'center' },
  chip: { flexGrow: 1, minWidth: '22%', paddingHorizontal: 4 },
});
