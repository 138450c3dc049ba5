import { useRouter } from 'expo-router';

import { EDITOR } from '../../../constants/strings/poems';
import { usePoems } from '../../../contexts/PoemsContext';
import { useToast } from '../../../contexts/ToastContext';
import { Confirmation } from '../../ui/Confirmation';

interface Props {
  id: string;
  title: string;
  onClose(): void;
}

export function RemovePoemDialog({ id, title, onClose }: Props) {
  const poems = usePoems();
  const router = useRouter();
  const toast = useToast();

  function remove() {
    onClose();
    poems.remove(id).then(
      () => {
        toast(EDITOR.removed);
        router.dismissTo('/poems');
      },
      () => toast(EDITOR.removeFailed),
    );
  }

  return (
    <Confirmation
      destructive
      title={EDITOR.removeTitle}
      message={EDITOR.removeWarning(title)}
      confirmLabel={EDITOR.removeConfirm}
      onConfirm={remove}
      onCancel={onClose}
    />
  );
}
