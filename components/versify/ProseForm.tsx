import { StyleSheet } from 'react-native';

import { COMMON } from '../../constants/strings/common';
import { COMMANDS, counted } from '../../constants/strings/numbers';
import { PROSE_PROBLEMS, VERSIFY } from '../../constants/strings/rewording';
import { SPACE } from '../../constants/theme';
import { MAX_PROSE_LENGTH, proseLength } from '../../engine/rewording/versify/proseLimits';
import { GENERATION_COST } from '../../services/rewording/generate';
import { MeterPicker } from '../meter/MeterPicker';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { Input } from '../ui/Input';
import { Notice } from '../ui/Notice';
import { Progress } from '../ui/Progress';
import { Rule } from '../ui/Rule';
import { Text } from '../ui/Text';
import type { Versifying } from './useVersifying';

export function ProseForm({ versifying }: { versifying: Versifying }) {
  const { commission, progress, edit } = versifying;
  const length = proseLength(commission.inputText);
  const isTooLong = length > MAX_PROSE_LENGTH;
  const problem = isTooLong ? 'tooLong' : versifying.problem;
  const wasTried = problem === 'tooShort' || problem === 'noFit';
  return (
    <>
      <Card style={styles.card}>
        <Input
          multiline
          label={VERSIFY.text}
          placeholder={VERSIFY.placeholder}
          variant="verseSmall"
          value={commission.inputText}
          onChangeText={(inputText) => edit({ inputText })}
          style={styles.input}
        />
        <Text variant="caption" color={isTooLong ? 'broken' : 'muted'} style={styles.counter}>
          {VERSIFY.counter(length)}
        </Text>
        <Rule />
        <MeterPicker
          mode="classical"
          value={commission.targetMeter}
          onChange={(meter) => edit({ targetMeter: meter ?? 'auto' })}
        />
      </Card>
      {problem && !wasTried && <FieldError message={PROSE_PROBLEMS[problem]} />}
      {progress === null ? (
        <Button
          tone="primary"
          label={VERSIFY.versify}
          detail={versifying.isFree ? VERSIFY.free : counted(GENERATION_COST, COMMANDS)}
          busy={versifying.isBusy}
          disabled={versifying.isCurrent}
          onPress={versifying.versify}
        />
      ) : (
        <Progress label={VERSIFY.working} fraction={progress} onCancel={versifying.cancel} />
      )}
      {wasTried && <Notice title={VERSIFY.failed} message={PROSE_PROBLEMS[problem]} />}
      {versifying.hasFailed && <Notice tone="error" message={COMMON.actionFailed} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.sm, paddingBottom: 0 },
  input: { minHeight: 84, maxHeight: 240 },
  counter: { alignSelf: 'flex-end', marginBottom: SPACE.xs },
});
