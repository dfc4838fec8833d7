import { useWording } from '@/i18n/useWording';
import { palette } from '@/theme/palette';
import type { PassProduct } from '@domain/records/wallet';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { Icon } from '../controls/Icon';
import { Tag } from '../controls/Tag';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { useWalletWords } from './useWalletWords';

interface ProductCardProps {
  product: PassProduct;
  /** What the venue charges for one game of that grade. */
  pricePerGame?: number;
  onPress(): void;
}

export function ProductCard({ product, pricePerGame = 0, onPress }: ProductCardProps) {
  const { t, say } = useWording();
  const words = useWalletWords();
  const saving = pricePerGame * product.games - product.price;
  return (
    <Card onPress={onPress}>
      <Row spread>
        <Words size="heading">{words.passName(product.grade, product.games)}</Words>
        <Icon glyph={chevronRight} />
      </Row>
      <Words soft>{words.productTerms(product)}</Words>
      <Row spread>
        <Words size="title" color={palette.green}>
          {say.won(product.price)}
        </Words>
        {saving > 0 && <Tag>{t('wallet.saving', { amount: say.won(saving) })}</Tag>}
      </Row>
    </Card>
  );
}
