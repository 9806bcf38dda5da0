import { radius } from '@/constants/theme';

export const bubble = {
  maxWidth: '88%',
  paddingHorizontal: 14,
  paddingVertical: 11,
  borderRadius: radius.field,
} as const;
