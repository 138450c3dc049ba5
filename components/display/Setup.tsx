import { useRouter } from 'expo-router';
import { useState } from 'react';

import { EXAMPLE_VERSES } from '../../constants/exampleVerses';
import { DISPLAY } from '../../constants/strings/display';
import { useObserved } from '../../hooks/useObserved';
import type { DisplaySettings } from '../../services/display/displaySettings';
import type { Wardrobe } from '../../services/looks/wardrobe';
import type { Autosaved } from '../../services/storage/autosaves';
import { LOOK_TOOLS, LookPanel } from '../looks/LookPanel';
import { useLookAssets } from '../looks/useLookAssets';
import { useLookEditor } from '../looks/useLookEditor';
import { Workbench, type Advice } from '../looks/Workbench';
import { Button } from '../ui/Button';
import { IntervalPanel } from './IntervalPanel';
import { Preview } from './Preview';
import { SourcePanel } from './SourcePanel';
import { useSource } from './useSource';

const TOOLS = [
  { id: 'verses', icon: 'book-open', label: DISPLAY.tabs.verses },
  ...LOOK_TOOLS,
  { id: 'interval', icon: 'clock', label: DISPLAY.tabs.interval },
] as const;

interface Props {
  record: Autosaved<DisplaySettings>;
  wardrobe: Autosaved<Wardrobe>;
}

export function Setup({ record, wardrobe }: Props) {
  const router = useRouter();
  const [tool, setTool] = useState<(typeof TOOLS)[number]['id']>('looks');
  const settings = useObserved(record.state).value;
  const editor = useLookEditor(record, wardrobe);
  const assets = useLookAssets(settings.look);
  const source = useSource(settings, 0);
  const change = (changes: Partial<DisplaySettings>) =>
    record.change((held) => ({ ...held, ...changes }));

  const noVerses: Advice = {
    message: DISPLAY.howToAdd[source.poem ? settings.source : 'noPoems'],
    action: { label: DISPLAY.openPoems, onPress: () => router.push('/poems') },
  };
  const fault = assets.fault ? { message: assets.fault } : null;

  return (
    <Workbench
      title={DISPLAY.title}
      editor={editor}
      tools={TOOLS}
      tool={tool}
      onChangeTool={setTool}
      preview={
        <Preview
          editor={editor}
          assets={assets}
          verse={source.isEmpty ? EXAMPLE_VERSES[0] : source.verse}
          movesPhoto={tool === 'background'}
        />
      }
      advice={fault}
      hint={source.isEmpty ? noVerses : null}
      actions={
        <Button
          tone="primary"
          icon="play"
          label={DISPLAY.start}
          detail={DISPLAY.pace(settings.intervalMinutes)}
          disabled={source.count === 0}
          onPress={() => router.navigate('/display')}
        />
      }
    >
      {tool === 'verses' ? (
        <SourcePanel kind={settings.source} source={source} onChange={change} />
      ) : tool === 'interval' ? (
        <IntervalPanel
          minutes={settings.intervalMinutes}
          onChange={(intervalMinutes) => change({ intervalMinutes })}
        />
      ) : (
        <LookPanel tool={tool} editor={editor} verseCount={1} />
      )}
    </Workbench>
  );
}
