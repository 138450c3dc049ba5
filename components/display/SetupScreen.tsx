import { DISPLAY } from '../../constants/strings/display';
import { useStudio } from '../../contexts/StudioContext';
import { FIRST_DISPLAY } from '../../services/display/displaySettings';
import { EMPTY_WARDROBE } from '../../services/looks/wardrobe';
import { Opening } from '../looks/Opening';
import { useLoaded } from '../looks/useLoaded';
import { Setup } from './Setup';

export function SetupScreen() {
  const { autosaves } = useStudio();
  const loading = useLoaded(autosaves, async () => ({
    record: await autosaves.open('display', FIRST_DISPLAY),
    wardrobe: await autosaves.open('wardrobe', EMPTY_WARDROBE),
  }));
  return loading.value ? (
    <Setup {...loading.value} />
  ) : (
    <Opening title={DISPLAY.title} loading={loading} />
  );
}
