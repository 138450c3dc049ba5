import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPOSER } from '../../constants/strings/composer';
import { useObserved } from '../../hooks/useObserved';
import { paidFile } from '../../services/designs/card';
import type { Design } from '../../services/designs/design';
import type { Wardrobe } from '../../services/looks/wardrobe';
import type { Poem } from '../../services/poems/poemSchema';
import type { Autosaved } from '../../services/storage/autosaves';
import { LOOK_TOOLS, LookPanel } from '../looks/LookPanel';
import { PhotoDrag } from '../looks/PhotoDrag';
import { useLookEditor } from '../looks/useLookEditor';
import { usePageRoom } from '../looks/usePageRoom';
import { Workbench } from '../looks/Workbench';
import { BalanceBadge } from '../wallet/BalanceBadge';
import { BrushPanel } from './BrushPanel';
import { CaptureStage } from './CaptureStage';
import { CardActions } from './CardActions';
import { CardPreview } from './CardPreview';
import { useCard } from './useCard';
import { useDelivery } from './useDelivery';
import { useDrawing } from './useDrawing';
import { useRender } from './useRender';
import { VersesPanel } from './VersesPanel';

const TOOLS = [
  { id: 'verses', icon: 'book-open', label: COMPOSER.tabs.verses },
  ...LOOK_TOOLS,
  { id: 'draw', icon: 'pen-tool', label: COMPOSER.tabs.draw },
] as const;

/** How much of the page's height the card may take. */
const CARD_SHARE = { choosing: 0.33, drawing: 0.47 };
/** On a shorter page the brush's controls need the room of the main button. */
const ROOMY_HEIGHT = 700;

interface Props {
  poem: Poem;
  record: Autosaved<Design>;
  wardrobe: Autosaved<Wardrobe>;
}

export function Composer({ poem, record, wardrobe }: Props) {
  const [tool, setTool] = useState<(typeof TOOLS)[number]['id']>('verses');
  const design = useObserved(record.state).value;
  const editor = useLookEditor(record, wardrobe);
  const card = useCard(poem, design);
  const drawing = useDrawing(record, card.textColor);
  const rendering = useRender(record, card);
  const file = paidFile(design, card.passage);
  const delivery = useDelivery(file);
  const room = usePageRoom();

  const isDrawing = tool === 'draw';
  const aspect = card.size.height / card.size.width;
  const width = Math.floor(
    Math.min(room.width, (room.height * CARD_SHARE[isDrawing ? 'drawing' : 'choosing']) / aspect),
  );
  const height = Math.floor(width * aspect);
  const fullNote = isDrawing && !drawing.hasRoom ? COMPOSER.drawingFull : null;
  const trouble = card.obstacle ?? delivery.fault ?? rendering.fault ?? fullNote;

  return (
    <View style={styles.screen}>
      {rendering.job && <CaptureStage {...rendering.job} />}
      <Workbench
        title={COMPOSER.title}
        headerEnd={<BalanceBadge />}
        editor={editor}
        tools={TOOLS}
        tool={tool}
        onChangeTool={setTool}
        holdsList={tool === 'verses'}
        preview={
          <>
            <CardPreview
              card={card}
              width={width}
              height={height}
              drawing={drawing}
              isDrawing={isDrawing}
            />
            {tool === 'background' && card.photo && (
              <PhotoDrag
                image={card.photo}
                size={{ width, height }}
                onAdjust={editor.adjustPhoto}
              />
            )}
          </>
        }
        advice={trouble ? { message: trouble } : null}
        hint={tool === 'font' && card.isHeldBack ? { message: COMPOSER.largest } : null}
        actions={
          isDrawing && room.height < ROOMY_HEIGHT ? null : (
            <CardActions
              isPaid={file !== null}
              canRender={card.canRender}
              rendering={rendering}
              delivery={delivery}
            />
          )
        }
      >
        {tool === 'verses' ? (
          <VersesPanel poem={poem} design={design} onChange={record.change} />
        ) : tool === 'draw' ? (
          <BrushPanel editor={editor} drawing={drawing} />
        ) : (
          <LookPanel tool={tool} editor={editor} verseCount={card.passage.verses.length} />
        )}
      </Workbench>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
