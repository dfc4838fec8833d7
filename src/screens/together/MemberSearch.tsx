import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Field } from '@/components/controls/Field';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import type { FoundMember } from '@domain/calls/together';
import type { Booking } from '@domain/records/booking';
import magnify from '@iconify-icons/mdi/magnify';
import { useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Candidates } from './Candidates';

/** Searches on a tap and not while typing, since searches are rationed. */
export function MemberSearch({ booking, onAnswerShown }: { booking: Booking; onAnswerShown(): void }) {
  const { t, say } = useWording();
  const [typed, setTyped] = useState('');
  const [found, setFound] = useState<FoundMember[] | null>(null);
  const search = useCall('searchMembers');
  const justAnswered = useRef(false);

  async function submit() {
    setFound(null);
    const answer = await search.run({ bookingId: booking.id, text: typed });
    if (!answer) return;
    Keyboard.dismiss();
    setFound(answer.members);
    justAnswered.current = true;
  }
  function noteLayout() {
    if (justAnswered.current) onAnswerShown();
    justAnswered.current = false;
  }
  function outcomeOf(members: FoundMember[]) {
    if (members.length === 0) return t('together.invite.nobodyFound');
    const alike = new Set(members.map(({ nickname }) => nickname)).size < members.length;
    return alike && !members[0]?.last4
      ? t('together.invite.sameNames')
      : t('together.invite.found', { count: members.length });
  }
  return (
    <>
      <Field
        label={t('together.invite.search')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        error={search.error ? say.problem(search.error) : null}
      />
      <Button
        kind="main"
        icon={magnify}
        label={t('together.invite.find')}
        onPress={submit}
        busy={search.busy}
        needsServer
      />
      {found && (
        <View style={{ gap: space.m }} onLayout={noteLayout}>
          <Callout tone={found.length > 0 ? 'soft' : 'booked'}>{outcomeOf(found)}</Callout>
          {found.length > 0 && <Candidates booking={booking} people={found} />}
        </View>
      )}
    </>
  );
}
