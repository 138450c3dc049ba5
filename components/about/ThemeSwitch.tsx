import { ABOUT } from '../../constants/strings/about';
import { COMMON } from '../../constants/strings/common';
import { THEME_CHOICES } from '../../constants/theme';
import { useThemeSetting } from '../../contexts/ThemeContext';
import { useToast } from '../../contexts/ToastContext';
import { Section } from '../ui/Section';
import { Segments } from '../ui/Segments';

const OPTIONS = THEME_CHOICES.map((value) => ({ value, label: ABOUT.themes[value] }));

export function ThemeSwitch() {
  const { choice, choose } = useThemeSetting();
  const toast = useToast();
  return (
    <Section title={ABOUT.theme}>
      <Segments
        label={ABOUT.theme}
        options={OPTIONS}
        value={choice}
        onChange={(next) => choose(next).catch(() => toast(COMMON.saveFailed))}
      />
    </Section>
  );
}
