import { StyleSheet, View } from 'react-native';

import { MORPHOLOGY, WORD_PROBLEMS } from '../../constants/strings/morphology';
import { COMMANDS, counted } from '../../constants/strings/numbers';
import { SPACE } from '../../constants/theme';
import type { AnalysisProblem } from '../../engine/words/analyser';
import { ANALYSIS_COST } from '../../services/morphology/analyseWord';
import { Button } from '../ui/Button';
import { Field, FieldError } from '../ui/Field';

interface Props {
  input: string;
  problem: AnalysisProblem | null;
  isFree: boolean;
  isBusy: boolean;
  onType(text: string): void;
  onAnalyse(): void;
}

export function WordForm({ input, problem, isFree, isBusy, onType, onAnalyse }: Props) {
  return (
    <View style={styles.form}>
      <View style={styles.row}>
        <Field
          hideLabel
          label={MORPHOLOGY.word}
          placeholder={MORPHOLOGY.placeholder}
          variant="verse"
          returnKeyType="go"
          value={input}
          onChangeText={onType}
          onSubmitEditing={onAnalyse}
          containerStyle={styles.field}
        />
        <Button
          tone="primary"
          label={MORPHOLOGY.analyse}
          detail={isFree ? MORPHOLOGY.free : counted(ANALYSIS_COST, COMMANDS)}
          busy={isBusy}
          onPress={onAnalyse}
          style={styles.button}
        />
      </View>
      {problem && <FieldError message={WORD_PROBLEMS[problem]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  field: { flexGrow: 100, flexBasis: 120, minWidth: 120 },
  button: { flexGrow: 1, minWidth: 124 },
});
