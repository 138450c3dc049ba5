import { COMMON } from '../constants/strings/common';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';

/** Copies text to the clipboard and says whether that worked. */
export function useCopy() {
  const { clipboard } = useServices();
  const toast = useToast();
  return (text: string) =>
    clipboard.copy(text).then(
      () => toast(COMMON.copied),
      () => toast(COMMON.copyFailed),
    );
}
