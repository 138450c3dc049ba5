import { ARRANGEMENTS, FACE_IDS } from '../../../constants/lookIds';
import { ARRANGEMENT_NAMES, FACE_NAMES, LOOKS } from '../../../constants/strings/looks';
import { useTheme } from '../../../hooks/useTheme';
import { FONT_SIZE } from '../../../services/looks/look';
import { plainLook } from '../../../services/looks/readyLooks';
import { arrangementFor } from '../../../services/looks/type/arrange';
import { Section } from '../../ui/Section';
import { Segments } from '../../ui/Segments';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { optionsOf } from '../controls/optionsOf';
import { SwatchGrid } from '../controls/SwatchGrid';
import type { LookEditor } from '../useLookEditor';

const MARK_OPTIONS = [
  { value: true, label: LOOKS.marksShown },
  { value: false, label: LOOKS.marksHidden },
];

export function FontPanel({ editor, verseCount }: { editor: LookEditor; verseCount: number }) {
  const { look, change } = editor;
  const { colors } = useTheme();
  const paper = plainLook({ type: 'color', color: colors.band }, colors.ink);
  const faces = FACE_IDS.map((fontId) => ({
    value: fontId,
    name: FACE_NAMES[fontId],
    swatch: { look: { ...paper, fontId }, wordSize: 0.32 },
  }));
  const arrangements = ARRANGEMENTS.filter((one) => arrangementFor(one, verseCount) === one);

  return (
    <>
      <SwatchGrid
        label={LOOKS.face}
        options={faces}
        aspect={0.72}
        isChosen={(fontId) => fontId === look.fontId}
        onChoose={(fontId) => change({ fontId })}
      />
      <Section
        title={LOOKS.size}
        aside={
          <Stepper
            {...FONT_SIZE}
            label={LOOKS.size}
            value={look.fontSize}
            onChange={(fontSize) => change({ fontSize })}
          >
            <Text variant="strong" centred aria-live="polite" style={{ minWidth: 48 }}>
              {LOOKS.percent(look.fontSize / 100)}
            </Text>
          </Stepper>
        }
      />
      <Section title={LOOKS.arrangement}>
        <Segments
          label={LOOKS.arrangement}
          options={optionsOf(arrangements, ARRANGEMENT_NAMES)}
          value={arrangementFor(look.arrangement, verseCount)}
          onChange={(arrangement) => change({ arrangement })}
        />
      </Section>
      <Section title={LOOKS.marks}>
        <Segments
          label={LOOKS.marks}
          options={MARK_OPTIONS}
          value={look.showsMarks}
          onChange={(showsMarks) => change({ showsMarks })}
        />
      </Section>
    </>
  );
}
