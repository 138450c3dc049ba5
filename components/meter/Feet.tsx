import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { METER } from '../../constants/strings/meter';
import { SPACE } from '../../constants/theme';
import type { FootScan } from '../../engine/meter/types';
import { Notice } from '../ui/Notice';
import { FootTile } from './FootTile';
import { inReadingOrder } from './inReadingOrder';

function explain({ isBroken, name, baseName, expectedPattern, variations }: FootScan) {
  if (isBroken) return { message: METER.footNeeds(name, inReadingOrder(expectedPattern)) };
  if (variations.length === 0) return { message: METER.footIsWhole(name) };
  return {
    title: METER.footChanged(baseName, name),
    message: variations.map((each) => `${each.name}: ${each.explanation}`).join('\n'),
  };
}

/** A hemistich's feet as tiles. A tap on one explains it. */
export function Feet({ feet }: { feet: FootScan[] }) {
  const [tapped, setTapped] = useState<FootScan | null>(null);
  const explained = feet.find((foot) => foot === tapped);
  return (
    <>
      <View style={styles.tiles}>
        {feet.map((foot, index) => (
          <FootTile
            key={index}
            foot={foot}
            isExplained={foot === explained}
            onPress={() => setTapped(foot === explained ? null : foot)}
          />
        ))}
      </View>
      {explained && <Notice {...explain(explained)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
