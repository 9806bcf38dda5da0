import { useEffect, useState } from 'react';
import { Keyboard, Platform, type KeyboardEvent } from 'react-native';

const SHOWS = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

/** Unlike KeyboardAvoidingView, it also knows of a keyboard that was open from the start. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(
    () => (Keyboard.isVisible() && Keyboard.metrics()?.height) || 0,
  );

  useEffect(() => {
    function follow(event: KeyboardEvent, to: number): void {
      Keyboard.scheduleLayoutAnimation(event);
      setHeight(to);
    }
    const listeners = [
      Keyboard.addListener(SHOWS, (event) => follow(event, event.endCoordinates.height)),
      Keyboard.addListener('keyboardWillHide', (event) => follow(event, 0)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  return height;
}
