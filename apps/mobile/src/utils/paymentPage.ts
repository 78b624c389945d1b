const ENDINGS = ['complete', 'error'] as const;
export type PageEnding = (typeof ENDINGS)[number];

export type PaymentPageProps = { url: string; onEnded: (ending: PageEnding) => void };

/** The origin and path alone: a query can quote any address. */
const placeOf = (url: string) => url.replace(/\/?([?#].*)?$/, '');

/** Which of SafePay's two last pages `url` is, if either. */
export const endingAt = (url: string, paymentUrl: string): PageEnding | undefined =>
  ENDINGS.find((ending) => placeOf(url) === `${placeOf(paymentUrl)}/external/${ending}`);

const PAGE_SCHEMES = ['https', 'http', 'about', 'blob', 'data'];
/** These run code or read the phone's files; none leads to a bank or a wallet. */
const REFUSED_SCHEMES = ['javascript', 'file', 'content', 'intent', 'android-app'];

const schemeOf = (url: string) => /^([a-z][a-z\d+.-]*):/i.exec(url)?.[1].toLowerCase();

export const staysInPage = (url: string) => PAGE_SCHEMES.includes(schemeOf(url) ?? '');

/** The link to hand to the system, for a bank's or a wallet's app. */
export function appLinkOf(url: string): string | undefined {
  // Android pages wrap an app's link as intent://path#Intent;scheme=name;end.
  const wrapped = /^intent:(.*?)#Intent;(?:.*;)?scheme=([^;]+);/i.exec(url);
  const link = wrapped ? `${wrapped[2]}:${wrapped[1]}` : url;
  const scheme = schemeOf(link);
  return scheme && !REFUSED_SCHEMES.includes(scheme) ? link : undefined;
}
