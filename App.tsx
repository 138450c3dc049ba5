import { ExpoRoot } from 'expo-router';

import { ServicesContext } from './contexts/ServicesContext';
import type { Services } from './services/ports';

const routes = require.context('./app', true, /\.tsx$/);

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
