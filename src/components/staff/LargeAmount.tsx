import { useWording } from '@/i18n/useWording';
import { useTextFactor, type TextSize } from '@/theme/type';
import { Words } from '../controls/Words';

// A smaller size at a larger `textFactor` keeps the amount on one line; a wrapped amount is misread.
function getAmountSize(textFactor: number): TextSize {
  if (textFactor <= 1.2) return 'figure';
  return textFactor <= 1.6 ? 'title' : 'heading';
}

export function LargeAmount({ amount, color }: { amount: number; color: string }) {
  const { say } = useWording();
  const textFactor = useTextFactor();
  return (
    <Words size={getAmountSize(textFactor)} color={color}>
      {say.won(amount)}
    </Words>
  );
}
