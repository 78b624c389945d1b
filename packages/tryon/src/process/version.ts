/** Raise this when stored garments change in form or quality; older ones are then read again. */
export const ENGINE_VERSION = 3;
