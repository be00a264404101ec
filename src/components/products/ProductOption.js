import { memo } from 'react';
import Checkbox from '../Checkbox';
import ProductRow from './ProductRow';

/** One choice of a product list; a null `product` stands for no product. */
function ProductOption({ product, isSelected, onSelect }) {
  return (
    <ProductRow
      role="radio"
      aria-checked={isSelected}
      product={product}
      trailing={<Checkbox isRound isChecked={isSelected} />}
      onPress={() => onSelect(product)}
    />
  );
}

export default memo(ProductOption);
