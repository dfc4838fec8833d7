import { palette } from '@/theme/palette';
import { Words } from '../controls/Words';
import { Row } from './Row';

/** A label with its value opposite. `total` is for the figure that matters most. */
export function Fact({ label, value, total = false }: { label: string; value: string; total?: boolean }) {
  return (
    <Row spread>
      <Words soft={!total} bold={total}>
        {label}
      </Words>
      <Words bold size={total ? 'title' : 'body'} color={total ? palette.green : undefined}>
        {value}
      </Words>
    </Row>
  );
}
