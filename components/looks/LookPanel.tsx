import { LOOKS } from '../../constants/strings/looks';
import { BackgroundPanel } from './panels/BackgroundPanel';
import { FontPanel } from './panels/FontPanel';
import { OrnamentPanel } from './panels/OrnamentPanel';
import { TextColorPanel } from './panels/TextColorPanel';
import { WardrobePanel } from './panels/WardrobePanel';
import type { LookEditor } from './useLookEditor';

export const LOOK_TOOLS = [
  { id: 'looks', icon: 'grid', label: LOOKS.tabs.looks },
  { id: 'font', icon: 'feather', label: LOOKS.tabs.font },
  { id: 'color', icon: 'droplet', label: LOOKS.tabs.color },
  { id: 'background', icon: 'image', label: LOOKS.tabs.background },
  { id: 'ornament', icon: 'sun', label: LOOKS.tabs.ornament },
] as const;

interface Props {
  tool: (typeof LOOK_TOOLS)[number]['id'];
  editor: LookEditor;
  /** How many verses the look is setting at once. */
  verseCount: number;
}

export function LookPanel({ tool, editor, verseCount }: Props) {
  switch (tool) {
    case 'looks':
      return <WardrobePanel editor={editor} />;
    case 'font':
      return <FontPanel editor={editor} verseCount={verseCount} />;
    case 'color':
      return <TextColorPanel editor={editor} />;
    case 'background':
      return <BackgroundPanel editor={editor} />;
    case 'ornament':
      return <OrnamentPanel editor={editor} />;
  }
}
