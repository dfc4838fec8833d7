// For a page that is built from one record: a plain frame with the waiting states, until the record is here.
import type { Loadable } from '@/utils/loadable';
import type { ReactNode } from 'react';
import { Loaded } from './Loaded';
import { PageFrame } from './PageFrame';

interface LoadedPageProps<Data> {
  title: string;
  from: Loadable<Data | null>;
  /** Renders the whole page, frame included. */
  children(data: Data): ReactNode;
}

export function LoadedPage<Data>({ title, from, children }: LoadedPageProps<Data>) {
  if (from.data !== undefined && from.data !== null) return children(from.data);
  return (
    <PageFrame title={title} offlineNotice={null}>
      <Loaded from={from}>{children}</Loaded>
    </PageFrame>
  );
}
