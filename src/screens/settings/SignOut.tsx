import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { AskFirst } from '@/components/layout/AskFirst';
import { useLogbook } from '@/hooks/round/useLogbook';
import { useRoundDrafts } from '@/hooks/round/useRoundDrafts';
import { useAction } from '@/hooks/useAction';
import { useWording } from '@/i18n/useWording';
import { signOut } from '@/services/firebase/session';
import logout from '@iconify-icons/mdi/logout';
import { useState } from 'react';

export function SignOut() {
  const { t } = useWording();
  const [asking, setAsking] = useState(false);
  const unsent = useLogbook().unsentIds.length;
  const drafts = useRoundDrafts().begun.length;
  const leave = useAction<void, void>(signOut);
  return (
    <>
      <Button icon={logout} label={t('settings.signOut.action')} onPress={() => setAsking(true)} />
      {asking && (
        <AskFirst
          question={t('settings.signOut.question')}
          consequence={t('settings.signOut.consequence')}
          confirm={{ label: t('settings.signOut.confirm'), onPress: leave.run, busy: leave.busy }}
          error={leave.error}
          onClose={() => setAsking(false)}
        >
          {unsent > 0 && <Callout tone="booked">{t('settings.signOut.unsent', { count: unsent })}</Callout>}
          {drafts > 0 && <Callout tone="booked">{t('settings.signOut.drafts', { count: drafts })}</Callout>}
        </AskFirst>
      )}
    </>
  );
}
