const COMPARED_VALUES = {
  name: product => [product.name],
  type: product => [product.type],
  color: product => [product.color],
  size: product => [
    product.rollWidthMm,
    product.unitLenMm,
    product.unitWidMm,
    product.unitsPerBox,
    product.boxCoverageMm2,
  ],
  pattern: product => [
    product.repeatMm,
    product.repeatWidthMm,
    product.patternMatch,
  ],
  waste: product => [product.wastePct],
  underlayer: ({ underlayer }) => [underlayer?.name, underlayer?.coverageMm2],
  price: ({ pricing }) => [
    pricing?.currency,
    pricing?.material?.amountMinor,
    pricing?.material?.unit,
    pricing?.labor?.amountMinor,
    pricing?.labor?.unit,
    pricing?.stepLaborMinor,
    pricing?.underlayerMinor,
  ],
};

/** Returns the user-facing names of the aspects in which two products differ. */
export function listProductDifferences(first, second) {
  return Object.entries(COMPARED_VALUES)
    .filter(
      ([, listValues]) =>
        listValues(first).join() !== listValues(second).join(),
    )
    .map(([aspect]) => aspect);
}
