import {
  GARMENT_KINDS,
  type GarmentCut,
  type GarmentPoint,
  hangsFromShoulders,
  LENGTHS,
  LENGTHS_BY_KIND,
  SLEEVES,
  USUAL_CUT,
} from '@ar-clothing/contract';

/** In the order of the head's answers. */
const CHOICES = [...GARMENT_KINDS, ...SLEEVES, ...LENGTHS];
/** A picture has no scale, so it takes this much more evidence to suggest an unusual length. */
const USUAL_ODDS = 3;
type Choice = (typeof CHOICES)[number];

/** The head's probability that any one of some kinds, sleeves or lengths is right. */
export const chanceOfChoice = (chances: Float32Array, ...any: Choice[]): number =>
  any.reduce((sum, choice) => sum + chances[CHOICES.indexOf(choice)], 0);

/** Fills in the choices that are not given with the likeliest that go with those that are. */
export function suggestCut(chances: Float32Array, given: Partial<GarmentCut> = {}): GarmentCut {
  function likeliest<T extends Choice>(among: readonly T[], usual?: T): T {
    const odds = (choice: T) =>
      chanceOfChoice(chances, choice) * (choice === usual ? USUAL_ODDS : 1);
    return among.reduce((a, b) => (odds(b) > odds(a) ? b : a));
  }
  const kind =
    given.kind ??
    likeliest(
      GARMENT_KINDS.filter((each) => !given.length || LENGTHS_BY_KIND[each].includes(given.length)),
    );
  return {
    kind,
    sleeve: hangsFromShoulders(kind) ? (given.sleeve ?? likeliest(SLEEVES)) : 'none',
    length: given.length ?? likeliest(LENGTHS_BY_KIND[kind], USUAL_CUT[kind].length),
  };
}

const pairs = (
  ...names: ('neck' | 'shoulder' | 'armpit' | 'cuffOuter' | 'cuffInner' | 'hem' | 'waist')[]
) => names.flatMap((name) => [`${name}Left`, `${name}Right`] as const);

/** The points that a garment of this cut has. */
export function pointsOf({ kind, sleeve }: GarmentCut): GarmentPoint[] {
  if (kind === 'skirt') return pairs('waist', 'hem');
  if (kind === 'trousers') return ['crotch', ...pairs('waist', 'hem', 'cuffInner')];
  const cuffs = sleeve === 'none' ? [] : pairs('cuffOuter', 'cuffInner');
  return ['neckFront', ...pairs('neck', 'shoulder', 'armpit', 'hem'), ...cuffs];
}
