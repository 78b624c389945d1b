const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

export const REQUEST_TIMEOUT_MS = 20 * SECOND;
export const PAGE_SIZE = 20;

export const PICTURE = {
  maxBytes: 10 * 1024 * 1024,
  /** A phone's 64 megapixels are a little over 64 million, such as 9248 by 6936. */
  maxPixels: 64 * 2 ** 20,
  longSide: 1024,
  uploadsPerMinute: 60,
} as const;

export const TRYON = {
  jobsPerDay: 20,
  timeoutMs: 90 * SECOND,
  pollMs: 2 * SECOND,
  maxWaitSeconds: 10,
  keepDays: 30,
} as const;

export const ACCOUNT = {
  minPassword: 8,
  maxPassword: 200,
  maxName: 80,
  maxEmail: 254,
  maxAddresses: 20,
  sessionMs: 30 * DAY,
  resetLinkMs: 1 * HOUR,
  reauthMs: 5 * MINUTE,
  eraseAfterDays: 7,
  eraseByDays: 30,
} as const;

export const PLACE = { maxLabel: 40, maxLine: 200, maxCity: 80, maxPostcode: 20 } as const;

export const PRODUCT = {
  maxName: 120,
  maxDescription: 4000,
  maxColour: 40,
  maxSizeLabel: 20,
  maxSizes: 30,
  maxPhotos: 6,
  maxStock: 1_000_000,
  maxPriceMinor: 1_000_000_000,
  lowStockBelow: 3,
  maxSearch: 100,
  maxWishlisted: 500,
  keepSaveKeyDays: 30,
} as const;

export const ORDER = {
  maxQty: 10,
  maxCartLines: 100,
  deliveryFeeMinor: 200,
  paymentWindowMs: 15 * MINUTE,
  maxAbandonedPayments: 60,
  alertAfterHours: 24,
  pollMs: 2 * SECOND,
  maxReason: 300,
  lowStockShown: 100,
  dashboardDays: 30,
} as const;

export const DELIVERY = {
  radiusKm: 10,
  locationEveryMs: 30 * SECOND,
  pollMs: 5 * SECOND,
  activeWithinMs: 5 * MINUTE,
  nextOfferMs: 30 * SECOND,
  alertAfterMs: 20 * MINUTE,
  codeLength: 4,
  maxWrongCodes: 5,
  lockMs: 10 * MINUTE,
} as const;

export const NOTIFICATION = {
  pollMs: 10 * SECOND,
  keepDays: 90,
  maxPushToken: 512,
  maxPlatform: 20,
} as const;
