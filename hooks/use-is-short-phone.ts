import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 720;

/** On a short phone, pictures and prompts give way to the content. */
export function useIsShortPhone(): boolean {
  return useWindowDimensions().height < ROOMY_HEIGHT;
}
