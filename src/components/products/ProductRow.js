import { formatUnitPrice } from '../../domain/pricing/productPricing';
import { describeProduct } from '../../domain/products/describeProduct';
import { useUnits } from '../../hooks/useUnits';
import { keepPhrasesTogether } from '../../utils/keepPhrasesTogether';
import ListRow from '../ListRow';
import { memoIgnoringHandlers } from '../memoIgnoringHandlers';
import ProductSwatch from './ProductSwatch';

/** A ListRow for a product, or for "No product" when it is null. */
function ProductRow({ product, ...rowProps }) {
  const units = useUnits();
  const price = product?.pricing?.material;
  const details = [
    product && describeProduct(product, units),
    price && formatUnitPrice(price, product.pricing.currency),
  ];
  return (
    <ListRow
      leading={<ProductSwatch product={product} />}
      title={product?.name ?? 'No product'}
      subtitle={keepPhrasesTogether(details.filter(Boolean).join(' · '))}
      {...rowProps}
    />
  );
}

export default memoIgnoringHandlers(ProductRow);
