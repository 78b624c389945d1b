import {
  type Advice,
  COVER_ADVICE,
  type GarmentCut,
  hangsFromShoulders,
  type Look,
  PHOTO_ADVICE,
  type Product,
  type TryOnJob,
} from '@ar-clothing/contract';

export type Limbs = 'arms' | 'legs';

/** Whether the shopper wants covered limbs drawn bare. Missing until they have said. */
export type BareChoice = Partial<Record<Limbs, boolean>>;

/** A job that has its picture. */
export type Result = TryOnJob & { resultKey: string };

export const isResult = (job: TryOnJob | undefined): job is Result => !!job?.resultKey;

export const productIdsOf = ({ productId, withProductId }: Look) =>
  withProductId ? [productId, withProductId] : [productId];

export const outfitName = ({ productName, withProductName }: TryOnJob) =>
  withProductName ? `${productName} with ${withProductName}` : productName;

/** The limbs that these garments leave uncovered. */
export function limbsShownBy(cuts: GarmentCut[]): Limbs[] {
  const arms = cuts.some(({ kind, sleeve }) => hangsFromShoulders(kind) && sleeve !== 'long');
  const legs = cuts.some(({ kind, length }) => kind !== 'top' && length !== 'ankle');
  return [...(arms ? ['arms' as const] : []), ...(legs ? ['legs' as const] : [])];
}

/** The engine bares all that the garments would show, so a yes to arms alone is not enough. */
export function wantsBare(cuts: GarmentCut[], choice: BareChoice) {
  const limbs = limbsShownBy(cuts);
  return limbs.length > 0 && limbs.every((each) => choice[each]);
}

const areShorts = ({ kind, length }: GarmentCut) =>
  kind === 'trousers' && (length === 'thigh' || length === 'knee');

/** Shorts drawn over long trousers would waste a try, so they wait for the shopper's choice. */
export const mustAskFirst = (cuts: GarmentCut[], choice: BareChoice) =>
  cuts.some(areShorts) && limbsShownBy(cuts).some((limbs) => choice[limbs] === undefined);

const among = <Code extends Advice>(codes: readonly Code[], { advice }: TryOnJob) =>
  codes.find((code) => advice.includes(code));

/** The most telling reason why another photo would do better. */
export const photoAdviceOf = (job: TryOnJob) => among(PHOTO_ADVICE, job);

export const keepsLimbsCovered = (job: TryOnJob) => among(COVER_ADVICE, job) !== undefined;

/** The result that shows this look already. Where nothing was kept covered, `bare` changes nothing. */
export function findResult(results: Result[], look: Look) {
  const wanted = productIdsOf(look).sort().join();
  return results.find(
    (result) =>
      productIdsOf(result).sort().join() === wanted &&
      (look.bare ? !keepsLimbsCovered(result) : !result.bare),
  );
}

/** One garment of a look. Its `product` is missing once it has left the shop. */
export type Piece = { id: string; name: string; product: Product | undefined };

export const productsOf = (pieces: Piece[]) => pieces.flatMap(({ product }) => product ?? []);

export const cutsOf = (products: Product[]) => products.flatMap(({ tryOn }) => tryOn ?? []);

export const namesOf = (pieces: Piece[]) => pieces.map(({ name }) => name).join(' with ');
