export { drawFigure, SKIN_TONES, type DrawnFigure, type FigureOptions } from './figure/figure.ts';
export { drawGarment, type DrawnGarment } from './garment/garment.ts';
export type { GarmentDesign, Print } from './garment/design.ts';
export { photographed } from './garment/ground.ts';
