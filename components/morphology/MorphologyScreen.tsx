import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { COMMON } from '../../constants/strings/common';
import { MORPHOLOGY } from '../../constants/strings/morphology';
import type { MorphResult } from '../../services/morphology/morphResult';
import { Chip } from '../ui/Chip';
import { Cluster } from '../ui/Cluster';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Screen, type ScreenScroller } from '../ui/Screen';
import { ACTION_ICONS } from '../wallet/actionIcons';
import { BalanceBadge } from '../wallet/BalanceBadge';
import { Analyses } from './Analyses';
import { RecentWords } from './RecentWords';
import { useWordAnalysis } from './useWordAnalysis';
import { WordForm } from './WordForm';

export function MorphologyScreen() {
  const { result, recents, hasFailed, reopen, type, analyse, ...form } = useWordAnalysis();
  const scroller = useRef<ScreenScroller>(null);
  const others = recents.filter(({ id }) => id !== result?.id);

  function openRecent(recent: MorphResult) {
    reopen(recent);
    scroller.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen title={MORPHOLOGY.title} headerEnd={<BalanceBadge />} scrollRef={scroller}>
      <WordForm {...form} onType={type} onAnalyse={analyse} />
      {hasFailed && <Notice tone="error" message={COMMON.actionFailed} />}
      {result && <Analyses key={result.id} analyses={result.analyses} />}
      {others.length > 0 && <RecentWords recents={others} onOpen={openRecent} />}
      {!result && others.length === 0 && (
        <EmptyState
          icon={ACTION_ICONS.morph}
          title={MORPHOLOGY.emptyTitle}
          hint={MORPHOLOGY.emptyHint}
        >
          <Cluster style={styles.examples}>
            {MORPHOLOGY.examples.map((word) => (
              <Chip key={word} label={word} onPress={() => type(word)} />
            ))}
          </Cluster>
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ examples: { justifyContent: 'center' } });
