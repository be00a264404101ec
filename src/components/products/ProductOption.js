import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { colors, sizes } from '../../constants/theme';
import ProductRow from './ProductRow';

/** One choice of a product list; a null `product` stands for no product. */
function ProductOption({ product, isSelected, onSelect }) {
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <ProductRow
      role="radio"
      aria-checked={isSelected}
      product={product}
      trailing={
        <Icon
          size={sizes.icon}
          color={isSelected ? colors.action : colors.borderStrong}
        />
      }
      onPress={() => onSelect(product)}
    />
  );
}

export default memo(ProductOption);
