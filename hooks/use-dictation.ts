import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { languageTags } from '@/domain/format';
import type { DictationAccess } from '@/lib/services/dictation';

import { useProfile } from './use-profile';
import { useRuntime, useServices } from './use-runtime';
import { useErrorToast } from './use-text';

const queryKey = ['dictation access'];

export function useDictationAccess(): DictationAccess | undefined {
  const { dictation } = useServices();
  const { data, refetch } = useQuery({ queryKey, queryFn: dictation.access });
  useEffect(() => {
    // The user may be back from the system's settings.
    const foreground = AppState.addEventListener('change', () => void refetch());
    return () => foreground.remove();
  }, [refetch]);
  return data;
}

export function useDictation(onText: (text: string) => void): {
  isListening: boolean;
  toggle: () => void;
} {
  const { services, queries } = useRuntime();
  const { dictation } = services;
  const { locale } = useProfile();
  const showError = useErrorToast();
  const [isListening, setListening] = useState(false);

  const latestOnText = useRef(onText);
  useEffect(() => {
    latestOnText.current = onText;
  });
  // Leaving the screen closes the microphone.
  useEffect(() => (isListening ? dictation.stop : undefined), [isListening, dictation]);

  async function listen(): Promise<void> {
    setListening(true);
    await dictation
      .listen(languageTags[locale], (phrase) => latestOnText.current(phrase))
      .catch(showError);
    setListening(false);
    await queries.invalidateQueries({ queryKey });
  }

  return { isListening, toggle: isListening ? dictation.stop : () => void listen() };
}
