import type { IconName } from '@/components/Icon';
import type { Alert } from '@/types/alert';

export const kindIcons: Record<Alert['kind'], IconName> = {
  action: 'check-square',
  drift: 'users',
  signal: 'radio',
  brief: 'headphones',
};
