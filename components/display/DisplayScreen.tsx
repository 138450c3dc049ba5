import { DISPLAY } from '../../constants/strings/display';
import { useStudio } from '../../contexts/StudioContext';
import { FIRST_DISPLAY } from '../../services/display/displaySettings';
import { Opening } from '../looks/Opening';
import { useLoaded } from '../looks/useLoaded';
import { Display } from './Display';

export function DisplayScreen() {
  const { autosaves } = useStudio();
  const loading = useLoaded(
    autosaves,
    async () => (await autosaves.open('display', FIRST_DISPLAY)).state.get().value,
  );
  if (loading.hasFailed) return <Opening title={DISPLAY.title} loading={loading} />;
  return loading.value ? <Display settings={loading.value} /> : null;
}
