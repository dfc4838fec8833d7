import type { User } from '@domain/records/member';
import type { Venue } from '@domain/records/venue';
import { TEST_LOGINS } from './logins';
import type { Stage } from './stage';
import { addSampleVenues } from './venues';

const NEIGHBOURS = [
  '말숙',
  '정남',
  '옥희',
  '춘식',
  '금자',
  '병철',
  '홀인원',
  '버디왕',
  '나이스샷',
  '산들바람',
  '청춘',
  '둘레길',
];

/** The sample venues and members that the rest of the sample is about. */
export interface Cast {
  venues: Venue[];
  /** Where the regular plays and the staff login works. */
  home: Venue;
  regular: User;
  companion: User;
  staff: User;
  neighbours: User[];
}

export async function addCast(stage: Stage): Promise<Cast> {
  const venues = await addSampleVenues(stage);
  const [home] = venues as [Venue];
  const add = (
    { id, phone, nickname }: Pick<User, 'id' | 'phone' | 'nickname'>,
    staffVenueId: string | null = null,
  ) => stage.addMember({ id, phone, nickname, staffVenueId });
  return {
    venues,
    home,
    regular: await add(TEST_LOGINS.regular),
    companion: await add(TEST_LOGINS.companion),
    staff: await add(TEST_LOGINS.staff, home.id),
    neighbours: await Promise.all(NEIGHBOURS.map((nickname) => stage.addMember({ nickname }))),
  };
}
