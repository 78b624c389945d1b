import { Part } from '../../packages/tryon/src/body/parser/parts.ts';
import { drawFigure, SKIN_TONES } from '../../packages/tryon/src/drawn/figure/figure.ts';
import { blend } from '../../packages/tryon/src/drawn/svg.ts';
import { openPicture, toPicture } from '../../packages/tryon/src/picture/open.ts';
import { newMask } from '../../packages/tryon/src/raster/create.ts';
import type { Mask, Picture } from '../../packages/tryon/src/raster/types.ts';
import type { Random } from '../shared/random.ts';
import { anyColour, hairColour, paleColour, type Colour } from './colours.ts';

const KEYS = {
  topColour: '#00ff00',
  trouserColour: '#0000ff',
  hairColour: '#00ffff',
  ground: '#ff00ff',
};

const hex = (colour: Colour) => `#${Buffer.from(Uint8ClampedArray.from(colour)).toString('hex')}`;

/** One of the project's drawn figures. Drawing it again in key colours gives its labels. */
export async function drawLabelledFigure(
  random: Random,
): Promise<{ photo: Picture; labels: Mask }> {
  const cut = {
    framing: random.pick(['full', 'half'] as const),
    arms: random.pick(['down', 'down', 'out'] as const),
    build: random.pick(['slim', 'average', 'broad'] as const),
    hair: random.pick(['tied', 'long'] as const),
    wornSleeve: random.pick(['none', 'short', 'three_quarter', 'long'] as const),
    wornLength: random.pick(['thigh', 'knee', 'calf', 'ankle', 'ankle'] as const),
  };
  const skin = random.pick(['light', 'medium', 'dark'] as const);
  const clothColour = () =>
    blend(hex(anyColour(random)), SKIN_TONES[skin], random.pick([0, 0, 0.85]));
  const colours = {
    topColour: clothColour(),
    trouserColour: clothColour(),
    hairColour: hex(hairColour(random)),
    ground: hex(paleColour(random)),
  };
  const figure = await drawFigure({ ...cut, skin, ...(random.chance(0.75) && colours) });
  const keyed = await toPicture(openPicture((await drawFigure({ ...cut, ...KEYS })).image));
  const labels = newMask(keyed);
  labels.data.forEach((_, i) => {
    const [r, g, b] = keyed.data.subarray(4 * i, 4 * i + 3);
    const y = i / labels.width;
    if (Math.min(r, b) - g > 60) labels.data[i] = Part.Background;
    else if (Math.min(g, b) - r > 40) labels.data[i] = Part.Hair;
    else if (g - Math.max(r, b) > 30) labels.data[i] = Part.Top;
    else if (b - Math.max(r, g) > 30) labels.data[i] = Part.Lower;
    else labels.data[i] = y > figure.points.ankle.left.y + 6 ? Part.Shoes : Part.Skin;
  });
  return { photo: await toPicture(openPicture(figure.image)), labels };
}
