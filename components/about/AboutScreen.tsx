import { View } from 'react-native';

import { ABOUT } from '../../constants/strings/about';
import { CENTRED } from '../../constants/theme';
import { ArchiveSection } from '../poems/ArchiveSection';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Wordmark } from '../ui/Wordmark';
import { Costs } from './Costs';
import { Credits } from './Credits';
import { ThemeSwitch } from './ThemeSwitch';

export function AboutScreen() {
  return (
    <Screen title={ABOUT.title}>
      <View style={CENTRED}>
        <Wordmark height={72} />
        <Text variant="caption" color="muted" centred>
          {ABOUT.motto}
        </Text>
      </View>
      <ThemeSwitch />
      <ArchiveSection />
      <Costs />
      <Section title={ABOUT.privacy}>
        <Card>
          <Text>{ABOUT.privacyStatement}</Text>
        </Card>
      </Section>
      <Credits />
    </Screen>
  );
}
