import type { Look, Product } from '@ar-clothing/contract';
import { useState } from 'react';
import { adoptJob, cancelAttempt, startAttempt } from '@/services/tryOnAttempts';
import { dropAttempt, useTryOnStore } from '@/stores/tryOn';
import { toast } from '@/utils/toast';
import type { TryOnPhoto } from '@/utils/tryOn/attempt';
import {
  type BareChoice,
  cutsOf,
  findResult,
  isResult,
  limbsShownBy,
  mustAskFirst,
  productsOf,
  type Result,
  wantsBare,
} from '@/utils/tryOn/looks';
import { usePhotoRecord } from './use-past-try-ons';
import { usePieces } from './use-pieces';

/** Garments that wait for the shopper's word on bare limbs. */
type Asked = { products: Product[]; photo: TryOnPhoto };

const lookOf = (products: Product[], choice: BareChoice): Look => ({
  productId: products[0].id,
  withProductId: products.at(1)?.id,
  bare: wantsBare(cutsOf(products), choice),
});

function chooseBare(products: Product[], isBare: boolean) {
  const chosen = limbsShownBy(cutsOf(products)).map((limbs) => [limbs, isBare]);
  const bareChoice = { ...useTryOnStore.getState().bareChoice, ...Object.fromEntries(chosen) };
  useTryOnStore.setState({ bareChoice });
  return bareChoice;
}

export type Fitting = ReturnType<typeof useFitting>;

/** What the try-on screen shows, and the ways from one look to the next. `turnTo` changes its product. */
export function useFitting(productId: string, turnTo: (productId: string) => void) {
  const attempt = useTryOnStore(({ attempts }) => attempts[productId]);
  const bareChoice = useTryOnStore((store) => store.bareChoice);
  const pieces = usePieces(attempt ?? { productId });
  const record = usePhotoRecord(attempt?.photo.key);
  const [keptId, keep] = useState(attempt?.withProductId ?? undefined);
  const [leftId, setLeftId] = useState<string>();
  const [asked, setAsked] = useState<Asked>();

  const kept = productsOf(pieces).find(({ id }) => id === keptId);
  const withKept = (product: Product) =>
    kept && kept.id !== product.id ? [product, kept] : [product];
  const lastResult = record.results.find(({ id }) => id === leftId);

  function leaveFor(nextId: string) {
    if (isResult(attempt?.job)) setLeftId(attempt.job.id);
    turnTo(nextId);
  }

  function showResult(result: Result, shownId = result.productId) {
    adoptJob(result, shownId);
    leaveFor(shownId);
  }

  /** What was drawn on this photo before is shown again at once, and costs no try. */
  function see(products: Product[], photo: TryOnPhoto, choice = bareChoice) {
    const look = lookOf(products, choice);
    const result = photo === attempt?.photo ? findResult(record.results, look) : undefined;
    if (result) return showResult(result, look.productId);
    if (mustAskFirst(cutsOf(products), choice)) return setAsked({ products, photo });
    startAttempt(look, photo);
    leaveFor(look.productId);
  }

  return {
    attempt,
    pieces,
    ...record,
    /** The garment that stays on while the other half of an outfit is tried. */
    kept,
    keep,
    /** The result that was on screen before this attempt. */
    lastResult,
    showResult,
    isTried: (product: Product) =>
      findResult(record.results, lookOf(withKept(product), bareChoice)) !== undefined,

    start(product: Product, photo: TryOnPhoto) {
      setLeftId(undefined);
      keep(undefined);
      see([product], photo);
    },
    startOver: () => void dropAttempt(productId),
    wear: (product: Product) => attempt && see(withKept(product), attempt.photo),
    wearAlone: (product: Product) => attempt && see([product], attempt.photo),

    setBare(isBare: boolean) {
      const products = productsOf(pieces);
      if (attempt) see(products, attempt.photo, chooseBare(products, isBare));
    },
    /** Set while the shopper is asked about bare limbs. */
    question: asked && {
      limbs: limbsShownBy(cutsOf(asked.products)),
      onAnswer(isBare: boolean) {
        setAsked(undefined);
        see(asked.products, asked.photo, chooseBare(asked.products, isBare));
      },
      onClose: () => setAsked(undefined),
    },

    cancel() {
      if (!attempt) return;
      cancelAttempt(attempt).catch(() =>
        toast.info("Couldn't reach the shop. The try-on will be deleted as soon as we can."),
      );
      if (lastResult) showResult(lastResult);
    },
  };
}
