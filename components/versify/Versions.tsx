import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { nameChange, VERSIFY } from '../../constants/strings/rewording';
import { SPACE } from '../../constants/theme';
import type { Version } from '../../engine/rewording/types';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { VersionActions } from './VersionActions';
import { VersionCard } from './VersionCard';

export function Versions({ versions }: { versions: Version[] }) {
  const [chosen, setChosen] = useState(0);
  const [poemIds, setPoemIds] = useState<Record<number, string>>({});
  const version = versions[chosen];
  const leftOut = version.changes.filter(({ kind }) => kind === 'leftOut');
  const names = new Set(version.changes.filter(({ kind }) => kind !== 'leftOut').map(nameChange));
  return (
    <>
      {versions.length > 1 && (
        <Segments
          asTabs
          label={VERSIFY.versions}
          options={versions.map((_, value) => ({ value, label: VERSIFY.versionNames[value] }))}
          value={chosen}
          onChange={setChosen}
        />
      )}
      <VersionCard version={version} />
      {leftOut.length > 0 && (
        <Notice icon="scissors" message={VERSIFY.leftOut(leftOut.map(({ from }) => from))} />
      )}
      <VersionActions
        version={version}
        poemId={poemIds[chosen]}
        onSaved={(id) => setPoemIds((ids) => ({ ...ids, [chosen]: id }))}
      />
      {names.size > 0 && (
        <Section title={VERSIFY.changes}>
          <Card style={styles.changes}>
            {[...names].map((name) => (
              <Text key={name}>{name}</Text>
            ))}
          </Card>
        </Section>
      )}
      {version.changes.length === 0 && <Notice tone="success" message={VERSIFY.unchanged} />}
    </>
  );
}

const styles = StyleSheet.create({ changes: { gap: SPACE.xs, paddingVertical: SPACE.md } });
