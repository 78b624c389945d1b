import {
  type EditableProduct,
  type GarmentInput,
  parsePrice,
  priceToText,
  PRODUCT,
  type ProductInput,
  productInputSchema,
  type ProductStatus,
  requiredText,
  toAsciiDigits,
} from '@ar-clothing/contract';
import { array, lazy, object, string } from 'yup';
import { contractRule, textRule } from './validation';

export type SizeRow = {
  rowKey: number;
  size: string;
  stock: string;
  /** The size as the editor opened with it. */
  opened?: EditableProduct['variants'][number];
  /** Takes the held units of a sold-out size off sale too. */
  staysAtZero?: boolean;
  /** Has the first size's stock until it is given its own. */
  followsFirst?: boolean;
};

export type ProductValues = {
  name: string;
  categoryId: string;
  description: string;
  price: string;
  colour: string;
  /** What the pressed button asks for. */
  status: ProductStatus;
  variants: SizeRow[];
  photoKeys: string[];
  tryOn: GarmentInput | null;
};

export const blankSizeRow = (rows: SizeRow[]): SizeRow => ({
  rowKey: Math.max(-1, ...rows.map(({ rowKey }) => rowKey)) + 1,
  size: '',
  stock: '',
});

const isFilled = ({ size, stock }: Partial<SizeRow>) => Boolean(size?.trim() || stock?.trim());

export const sizeKey = (size = '') => size.trim().toLowerCase();

const USUAL_SIZES = ['S', 'M', 'L', 'XL'];

export const hasNoSizes = (rows: SizeRow[]) => !rows.some(isFilled);

export const usualSizeRows = (): SizeRow[] =>
  USUAL_SIZES.map((size, rowKey) => ({ rowKey, size, stock: '', followsFirst: rowKey > 0 }));

export const withStock = (rows: SizeRow[], typedIn: number, stock: string): SizeRow[] =>
  rows.map((row, index) => {
    if (index === typedIn) return { ...row, stock, followsFirst: false };
    return typedIn === 0 && row.followsFirst ? { ...row, stock } : row;
  });

/** A row whose label was typed over is a new size. */
export const openedSize = ({ size, opened }: SizeRow) =>
  sizeKey(size) === sizeKey(opened?.size) ? opened : undefined;

/** NaN unless the text is a whole number, with or without grouped thousands. */
function parseStock(typed: string) {
  const text = toAsciiDigits(typed).trim();
  return /^(\d+|\d{1,3}([, ]\d{3})+)$/.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}

const sizeRowSchema = (rows: Partial<SizeRow>[]) =>
  object({
    size: contractRule(requiredText(PRODUCT.maxSizeLabel), 'Enter a size').test(
      'once',
      'Listed more than once',
      (size) => !sizeKey(size) || rows.filter((r) => sizeKey(r.size) === sizeKey(size)).length < 2,
    ),
    stock: textRule((text) =>
      parseStock(text) <= PRODUCT.maxStock
        ? undefined
        : `Enter a whole number up to ${PRODUCT.maxStock.toLocaleString('en')}`,
    ),
  });

const { shape } = productInputSchema;

export const productFormSchema = lazy(({ status, variants, tryOn }: ProductValues) =>
  object({
    name: contractRule(shape.name, "Enter the product's name"),
    categoryId: string().required('Choose a category'),
    description: contractRule(shape.description),
    colour: contractRule(shape.colour),
    price: textRule((text) => {
      const price = parsePrice(text);
      return 'problem' in price ? price.problem : undefined;
    }),
    variants:
      status === 'active' && hasNoSizes(variants)
        ? array().test('some', 'Add at least one size to publish', () => false)
        : array(lazy((row) => (isFilled(row) ? sizeRowSchema(variants) : object()))),
    photoKeys: array().min(
      status === 'active' && !tryOn ? 1 : 0,
      'Add a photo or a try-on image to publish',
    ),
  }),
);

export function toProductValues(product?: EditableProduct): ProductValues {
  const rows = (product?.variants ?? []).map((opened, rowKey) => ({
    rowKey,
    size: opened.size,
    stock: String(opened.stock),
    opened,
  }));
  const garment = product?.tryOn;
  return {
    name: product?.name ?? '',
    categoryId: product?.categoryId ?? '',
    description: product?.description ?? '',
    price: product ? priceToText(product.priceMinor) : '',
    colour: product?.colour ?? '',
    status: product?.status ?? 'draft',
    variants: rows.length > 0 ? rows : [blankSizeRow([])],
    photoKeys: product?.photoKeys ?? [],
    tryOn: garment
      ? {
          imageKey: garment.imageKey,
          kind: garment.kind,
          sleeve: garment.sleeve,
          length: garment.length,
          corrections: garment.corrections,
          confirmed: garment.confirmed,
        }
      : null,
  };
}

function toVariantInput(row: SizeRow) {
  const [opened, stock] = [openedSize(row), parseStock(row.stock)];
  const stockSeen = row.staysAtZero && stock === 0 ? undefined : opened?.stock;
  return { id: opened?.id, size: row.size, stock, stockSeen };
}

/** For values that have passed `productFormSchema`. */
export function toProductInput({ price, variants, ...fields }: ProductValues): ProductInput {
  const parsed = parsePrice(price);
  if ('problem' in parsed) throw new Error(parsed.problem);
  return {
    ...fields,
    priceMinor: parsed.minor,
    variants: variants.filter(isFilled).map(toVariantInput),
  };
}
