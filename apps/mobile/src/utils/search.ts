import {
  type Category,
  type Match,
  matchProduct,
  type Product,
  readSearch,
  searchedTextOf,
} from '@ar-clothing/contract';

/** Finds and ranks products as the server does. */
export function searchAmong(products: Product[], search: string, categories: Category[]) {
  const words = readSearch(search);
  const matches = products.map((product) => {
    const category = categories.find(({ id }) => id === product.categoryId)?.name ?? '';
    return matchProduct(words, searchedTextOf(product), `${category} ${product.shopName}`);
  });
  const matching = (match: Match) => products.filter((_, index) => matches[index] === match);
  return [...matching('whole'), ...matching('part')];
}
