import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { LEAVING } from '../../constants/strings/common';
import { Confirmation } from './Confirmation';

/** Asks before the screen is left while it holds typed text that is kept nowhere else. */
export function LeaveGuard({ when }: { when: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;

  return (
    <Confirmation
      {...LEAVING}
      destructive
      onCancel={() => setLeaving(null)}
      onConfirm={() => {
        setLeaving(null);
        navigation.dispatch(leaving);
      }}
    />
  );
}
