const ARABIC_ZERO = 0x0660;
const URDU_ZERO = 0x06f0;

/** Numbers as Urdu, Arabic and full-width keyboards type them, in ASCII, without direction marks. */
export const toAsciiDigits = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => {
      const code = digit.charCodeAt(0);
      return String(code - (code >= URDU_ZERO ? URDU_ZERO : ARABIC_ZERO));
    })
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ',');
