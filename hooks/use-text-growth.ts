import { useWindowDimensions } from 'react-native';

const NARROWEST_PHONE = 320;

/** How far large text may grow a label that just fits the narrowest phone, before its words would break. */
export function useTextGrowth(): number {
  return Math.max(useWindowDimensions().width / NARROWEST_PHONE, 1);
}
