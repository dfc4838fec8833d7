import { useMember } from '@/contexts/SessionContext';
import { call } from '@/services/firebase/calls';
import type { CallInput } from '@domain/calls';
import { noticesOf, unreadNoticesOf } from '@domain/queries/notices';
import { MOST_COUNTED_NOTICES } from '@domain/records/notice';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useLiveRecords } from '../useLive';
import { usePagedRecords } from '../usePagedRecords';

const useUnreadNotices = () => useLiveRecords(unreadNoticesOf(useMember().id)).data ?? [];

/** As shown: "3" or "9+". Undefined when all are read. */
export function useUnreadCount() {
  const { length } = useUnreadNotices();
  if (length === 0) return undefined;
  return length > MOST_COUNTED_NOTICES ? `${MOST_COUNTED_NOTICES}+` : String(length);
}

/** A failure only leaves the notices unread. */
export const useMarkRead = () =>
  useMutation({
    mutationFn: (period: CallInput<'markNoticesRead'>) => call('markNoticesRead', period),
    networkMode: 'online',
  }).mutate;

/** The inbox. While it is `inView`, what it lists is marked read, and stays among `freshIds` for this visit. */
export function useNotices(inView: boolean) {
  const notices = usePagedRecords(noticesOf(useMember().id));
  const { data = [], refetch } = notices;
  const markRead = useMarkRead();

  const [freshIds, setFreshIds] = useState<string[]>([]);
  const arrivals = data.filter(({ id, read }) => !read && !freshIds.includes(id)).map(({ id }) => id);
  if (arrivals.length > 0) setFreshIds([...freshIds, ...arrivals]);

  const [latest] = useUnreadNotices();
  const isListed = data.some(({ id }) => id === latest?.id);
  const missingId = notices.data && !isListed ? latest?.id : undefined;
  useEffect(() => {
    if (missingId) void refetch();
  }, [missingId, refetch]);

  const through = isListed ? latest?.at : undefined;
  useEffect(() => {
    if (inView && through !== undefined) markRead({ through });
  }, [inView, through, markRead]);

  return { notices, freshIds };
}
