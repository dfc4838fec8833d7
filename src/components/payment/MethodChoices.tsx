import { useWording } from '@/i18n/useWording';
import type { CashMethod } from '@domain/records/booking';
import { OptionRow } from '../controls/OptionRow';
import { Column } from '../layout/Column';

interface MethodChoicesProps<Method> {
  methods: Method[];
  selected: Method | undefined;
  onSelect(method: NoInfer<Method>): void;
}

export function MethodChoices<Method extends CashMethod>({
  methods,
  selected,
  onSelect,
}: MethodChoicesProps<Method>) {
  const { t } = useWording();
  const labelOf = (method: CashMethod) => t(`payment.methods.${method}`);
  return (
    <Column>
      {methods.map((method) => (
        <OptionRow
          key={method}
          label={labelOf(method)}
          value={method === 'onSite' ? t('payment.noCard') : undefined}
          selected={method === selected}
          onPress={() => onSelect(method)}
        />
      ))}
    </Column>
  );
}
