import { ServicesContext } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { registerPush, releasePushOfOthers } from '@/services/pushRegistration';
import type { Notice } from '@domain/records/notice';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { use, useEffect, useEffectEvent } from 'react';
import { useDevice } from '../useDevice';
import { useMarkRead } from './useNotices';

/** A query, so that it waits for a connection and is tried again until it succeeds. */
export function usePushRegistration() {
  const { push } = use(ServicesContext);
  const uid = useDevice((device) => device.uid);
  const member = useSession().record.data;
  useQuery({
    queryKey: ['pushRegistration', uid, member?.id],
    async queryFn({ signal }) {
      await releasePushOfOthers(uid);
      if (push && member && !signal.aborted) await registerPush(push, member.id, member.pushTokens);
      return null;
    },
    staleTime: Infinity,
    retry: 5,
  });
}

/** Listens once `onOpen` is given, which is called for a notice that the member tapped. */
export function usePushMessages(onOpen: ((notice: Notice) => void) | null) {
  const { push } = use(ServicesContext);
  const uid = useDevice((device) => device.uid);
  const client = useQueryClient();
  const markRead = useMarkRead();

  const receive = useEffectEvent((notice: Notice, opened: boolean) => {
    if (notice.userId !== uid) return;
    for (const subject of ['schedules', 'pages']) void client.invalidateQueries({ queryKey: [subject] });
    if (!opened) return;
    markRead({ from: notice.at, through: notice.at });
    onOpen?.(notice);
  });
  const source = onOpen && push;
  useEffect(() => source?.onMessage(({ notice, opened }) => receive(notice, opened)), [source]);
}
