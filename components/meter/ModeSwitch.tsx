import { MODES, type Mode } from '../../constants/meters';
import { MODE_NAMES } from '../../constants/strings/common';
import { METER } from '../../constants/strings/meter';
import { Segments } from '../ui/Segments';

const OPTIONS = MODES.map((mode) => ({ value: mode, label: MODE_NAMES[mode] }));

export function ModeSwitch(props: { value: Mode; onChange(mode: Mode): void }) {
  return <Segments label={METER.mode} options={OPTIONS} {...props} />;
}
