// Picks one coupon or pass, or none. One that cannot be used says why.
import { useWording } from '@/i18n/useWording';
import type { Loadable } from '@/utils/loadable';
import { OptionRow } from '../controls/OptionRow';
import { Column } from '../layout/Column';
import { Loaded } from '../layout/Loaded';
import { Sheet } from '../layout/Sheet';
import { Vacant, type VacantProps } from '../layout/Vacant';

interface BenefitSheetProps {
  title: string;
  options: Loadable<{ id: string; label: string; value?: string; detail: string; disabled: boolean }[]>;
  selectedId: string | null;
  empty: VacantProps;
  onSelect(id: string | null): void;
  onClose(): void;
}

export function BenefitSheet({ title, options, selectedId, empty, onSelect, onClose }: BenefitSheetProps) {
  const { t } = useWording();
  const choice = (id: string | null) => ({
    selected: id === selectedId,
    onPress() {
      onSelect(id);
      onClose();
    },
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Loaded from={options} cards={1}>
        {(all) =>
          all.length === 0 ? (
            <Vacant {...empty} />
          ) : (
            <Column>
              {all.map(({ id, ...option }) => (
                <OptionRow key={id} {...option} {...choice(id)} />
              ))}
              <OptionRow label={t('payment.useNone')} {...choice(null)} />
            </Column>
          )
        }
      </Loaded>
    </Sheet>
  );
}
