import { SPACE } from '../../../constants/theme';
import { Chip } from '../../ui/Chip';

interface Props {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, onChange }: Props) {
  return (
    <Chip
      role="checkbox"
      icon={isOn ? 'check-circle' : 'circle'}
      label={label}
      selected={isOn}
      onPress={() => onChange(!isOn)}
      style={{ paddingHorizontal: SPACE.md }}
    />
  );
}
