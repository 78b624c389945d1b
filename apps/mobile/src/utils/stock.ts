import type { Product } from '@ar-clothing/contract';

export const unitsInStock = ({ variants }: Product) =>
  variants.reduce((sum, { stock }) => sum + stock, 0);

export const stockLabel = (units: number) => (units > 0 ? `${units} in stock` : 'Sold out');
