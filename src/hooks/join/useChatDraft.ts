import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useStoredValue } from '../useStoredValue';

const PAUSE = 500;

/** What is typed and not yet sent, which is still there after leaving the chat. */
export function useChatDraft(joinId: string) {
  const [drafts, setDrafts] = useStoredValue<Record<string, string>>('chatDrafts');
  const [typed, setTyped] = useState(drafts?.[joinId] ?? '');
  const keep = useDebouncedCallback(
    (text: string) =>
      setDrafts((all) => {
        const { [joinId]: _previous, ...others } = all ?? {};
        return text ? { ...others, [joinId]: text } : others;
      }),
    PAUSE,
  );
  useEffect(() => () => keep.flush(), [keep]);

  function change(text: string) {
    setTyped(text);
    keep(text);
    if (!text) keep.flush();
  }
  return [typed, change] as const;
}
