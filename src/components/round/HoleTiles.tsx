// Holes to pick from: a few around the current one, or all of them.
import { useWording } from '@/i18n/useWording';
import { useTextFactor } from '@/theme/type';
import type { Hole } from '@domain/round/draft';
import { Choice } from '../controls/Choice';
import { Grid } from '../layout/Grid';
import { spokenHole } from './roundWords';

interface HoleTilesProps {
  holes: Hole[];
  current: number;
  /** One row, which follows the current hole. */
  nearby?: boolean;
  onSelect(index: number): void;
}

export function HoleTiles({ holes, current, nearby, onSelect }: HoleTilesProps) {
  const wording = useWording();
  const columns = Math.max(3, Math.floor(5 / useTextFactor()));
  const end = Math.min(holes.length, Math.max(columns, current + 2));
  return (
    <Grid columns={columns} minWidth={46}>
      {(nearby ? holes.slice(end - columns, end) : holes).map((hole) => (
        <Choice
          key={hole.index}
          label={wording.t('round.shortHole', { number: hole.index + 1 })}
          detail={String(hole.strokes ?? (hole.index === current ? '?' : '-'))}
          spoken={spokenHole(wording, hole)}
          selected={hole.index === current}
          onPress={() => onSelect(hole.index)}
        />
      ))}
    </Grid>
  );
}
