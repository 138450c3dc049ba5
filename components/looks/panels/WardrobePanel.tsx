import { useState } from 'react';

import { LOOKS } from '../../../constants/strings/looks';
import { useToast } from '../../../contexts/ToastContext';
import { lookKey, type Look } from '../../../services/looks/look';
import { DEFAULT_LOOK, READY_LOOKS, type NamedLook } from '../../../services/looks/readyLooks';
import { withLook, withLookRenamed, withoutLook } from '../../../services/looks/wardrobe';
import { Button } from '../../ui/Button';
import { Confirmation } from '../../ui/Confirmation';
import { GlyphButton } from '../../ui/GlyphButton';
import { Section } from '../../ui/Section';
import { SwatchGrid } from '../controls/SwatchGrid';
import type { LookEditor } from '../useLookEditor';
import { LookNameSheet } from './LookNameSheet';

const ASPECT = 1.22;

const optionOf = (named: NamedLook) => ({
  value: named,
  name: named.name,
  swatch: { look: named.look, wordSize: 0.24 },
});

const READY_OPTIONS = READY_LOOKS.map(optionOf);

/** The ready looks, and those that the user has saved. */
export function WardrobePanel({ editor }: { editor: LookEditor }) {
  const { look, wardrobe, change, changeWardrobe } = editor;
  const toast = useToast();
  const [asking, setAsking] = useState<'name' | 'newName' | 'removal' | null>(null);
  const isWorn = (named: NamedLook) => lookKey(named.look) === lookKey(look);
  const own = wardrobe.looks.find(isWorn);
  const isUnsaved = !own && !READY_LOOKS.some(isWorn);
  const close = () => setAsking(null);

  function wear(next: Look, message: string) {
    if (isUnsaved) toast(message, { label: LOOKS.undo, onPress: () => change(look) });
    change(next);
  }

  function save(name: string) {
    changeWardrobe((held) => withLook(held, name, look));
    toast(LOOKS.saved);
  }

  function remove(name: string) {
    changeWardrobe((held) => withoutLook(held, name));
    close();
  }

  const grid = {
    aspect: ASPECT,
    isChosen: isWorn,
    onChoose: (named: NamedLook) => wear(named.look, LOOKS.wasReplaced),
  };
  const ownTools = (
    <>
      <GlyphButton
        filled
        icon="edit-2"
        label={LOOKS.rename}
        disabled={!own}
        onPress={() => setAsking('newName')}
      />
      <GlyphButton
        filled
        icon="trash-2"
        label={LOOKS.remove}
        disabled={!own}
        onPress={() => setAsking('removal')}
      />
    </>
  );

  return (
    <>
      {wardrobe.looks.length > 0 && (
        <Section title={LOOKS.own} aside={ownTools}>
          <SwatchGrid {...grid} label={LOOKS.own} options={wardrobe.looks.map(optionOf)} />
        </Section>
      )}
      <Section
        title={LOOKS.ready}
        aside={
          <>
            <Button
              compact
              icon="bookmark"
              label={LOOKS.saveOwn}
              disabled={own !== undefined}
              onPress={() => setAsking('name')}
            />
            <GlyphButton
              filled
              icon="rotate-ccw"
              label={LOOKS.reset}
              onPress={() => wear(DEFAULT_LOOK, LOOKS.wasReset)}
            />
          </>
        }
      >
        <SwatchGrid {...grid} label={LOOKS.ready} options={READY_OPTIONS} />
      </Section>

      {asking === 'name' && (
        <LookNameSheet title={LOOKS.saveOwn} wardrobe={wardrobe} onName={save} onClose={close} />
      )}
      {asking === 'newName' && own && (
        <LookNameSheet
          title={LOOKS.rename}
          wardrobe={wardrobe}
          current={own.name}
          onName={(name) => changeWardrobe((held) => withLookRenamed(held, own.name, name))}
          onClose={close}
        />
      )}
      {asking === 'removal' && own && (
        <Confirmation
          destructive
          title={LOOKS.removeTitle(own.name)}
          message={LOOKS.removeMessage}
          confirmLabel={LOOKS.confirmRemove}
          onConfirm={() => remove(own.name)}
          onCancel={close}
        />
      )}
    </>
  );
}
