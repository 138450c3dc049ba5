const multiples = (step: number, count: number) =>
  Array.from({ length: count }, (_, index) => step * (index + 1));

/**
 * The commands in each store product. Stores sell only fixed products; with these sizes any
 * amount up to 10,999 takes at most three payments.
 */
export const PACK_SIZES = [...multiples(1, 99), ...multiples(100, 9), ...multiples(1000, 10)];

export const productIdOf = (size: number) => `commands_${size}`;

const SIZE_BY_PRODUCT = new Map(PACK_SIZES.map((size) => [productIdOf(size), size]));

export const sizeOfProduct = (productId: string) => SIZE_BY_PRODUCT.get(productId);
