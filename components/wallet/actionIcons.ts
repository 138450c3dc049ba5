import type { PaidAction } from '../../services/wallet/walletSchema';
import type { IconName } from '../ui/Icon';

export const ACTION_ICONS: Record<PaidAction, IconName> = {
  scan: 'activity',
  morph: 'git-branch',
  generate: 'feather',
  render: 'image',
};
