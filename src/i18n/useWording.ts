import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { phrasesIn } from './phrases';

/** `t` looks up a sentence; `say` words a date, time, amount or error. */
export function useWording() {
  const { t } = useTranslation();
  return useMemo(() => ({ t, say: phrasesIn(t) }), [t]);
}

export type Wording = ReturnType<typeof useWording>;
