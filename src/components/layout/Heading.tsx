import { Words } from '../controls/Words';

/** Names a section of a page. */
export function Heading({ children }: { children: string }) {
  return (
    <Words size="heading" role="heading" aria-level={2}>
      {children}
    </Words>
  );
}
