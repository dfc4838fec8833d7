import { LoadedPage } from '@/components/layout/LoadedPage';
import { useJoin } from '@/hooks/join/useJoins';
import type { Join } from '@domain/records/together';
import type { ComponentType } from 'react';
import { JoinPreview } from './JoinPreview';

interface MembersOnlyProps {
  title: string;
  joinId: string;
  page: ComponentType<{ join: Join }>;
}

/** Shows `page` while the member is in the join, and otherwise its summary. */
export function MembersOnly({ title, joinId, page: Page }: MembersOnlyProps) {
  return (
    <LoadedPage key={joinId} title={title} from={useJoin(joinId)}>
      {({ post, join }) => (join ? <Page join={join} /> : <JoinPreview post={post} />)}
    </LoadedPage>
  );
}
