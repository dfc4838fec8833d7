import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { STORED } from './stored';

/** A small value of the member's own, shared between screens and kept across restarts. Not for text fields. */
export function useStoredValue<Value>(name: string) {
  const client = useQueryClient();
  const { data } = useQuery<Value | null>({ queryKey: ['value', name], queryFn: skipToken, ...STORED });
  const setValue = useCallback(
    (next: Value | null | ((current: Value | null | undefined) => Value | null)) =>
      void client.setQueryData<Value | null>(['value', name], next),
    [client, name],
  );
  return [data ?? null, setValue] as const;
}
