import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

/** Something that a tap starts. `run` ignores a second tap, and resolves to undefined on failure, which `error` then holds. */
export function useAction<Input, Result>(
  act: (input: Input) => Promise<Result>,
  onError?: (error: unknown) => void,
) {
  const client = useQueryClient();
  const running = useRef(false);
  const { mutateAsync, isPending, error, reset } = useMutation({
    mutationFn: act,
    onError,
    // Listeners keep themselves fresh; paged lists have to be told.
    onSuccess: () => void client.invalidateQueries({ queryKey: ['pages'] }),
  });

  async function run(input: Input): Promise<Result | undefined> {
    if (running.current) return undefined;
    running.current = true;
    const result = await mutateAsync(input).catch(() => undefined);
    running.current = false;
    return result;
  }
  return { run, busy: isPending, error, reset };
}
