import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { distance, point, SIDES } from '../../geometry/point.ts';

import { Panel } from '../types.ts';
import { AXIS, LONG_TOP, mirrored, read, readDrawn, svg, TEE, TEE_HALF } from './flat-lay.ts';

const expectNear = (found, wanted, within) => expect(distance(found, wanted)).toBeLessThan(within);

describe('tops and dresses', () => {
  it.each([
    { ...TEE, neckline: 'crew' },
    { ...LONG_TOP, neckline: 'v', print: { kind: 'stripes', ink: '#f4efe4' } },
    { kind: 'dress', sleeve: 'three_quarter', length: 'knee', neckline: 'scoop' },
  ])(
    'finds the seams, cuffs and $neckline neckline of a $kind with $sleeve sleeves',
    async (design) => {
      const { shape, points, place, panelAt } = await readDrawn(design);

      for (const side of SIDES) {
        expectNear(shape.torso.seam[side][0], place(points.armpit[side]), 45);
        expectNear(shape.torso.seam[side].at(-1), place(points.hem[side]), 25);
        expectNear(shape.sleeves[side].outer.at(-1), place(points.cuffOuter[side]), 15);
        expectNear(shape.sleeves[side].inner.at(-1), place(points.cuffInner[side]), 15);
      }
      expectNear(shape.torso.neckFront, place(points.neckFront), 15);
      expect(panelAt(points.insideBack)).toBe(Panel.None);
      expect(panelAt(points.centre)).toBe(Panel.Body);
    },
  );

  it('finds sleeves that lie against the body with no gap', async () => {
    const half =
      'M383 215 Q440 215 455 150 L560 190 Q620 230 625 500 V800 H555 L545 770 V790 H383Z';
    const { panelAt } = await read(svg(mirrored(half, '#356')), LONG_TOP);

    expect(panelAt(point(595, 600))).toBe(Panel.RightLimb);
    expect(panelAt(point(768 - 595, 600))).toBe(Panel.LeftLimb);
    expect(panelAt(point(510, 600))).toBe(Panel.Body);
  });

  it('ends the side seam where a curved hem begins', async () => {
    const half = TEE_HALF.replace('V790 H383', 'V720 Q520 820 383 830');
    const { shape, place } = await read(svg(mirrored(half, '#356')), TEE);

    expectNear(shape.torso.seam.right.at(-1), place(point(545, 735)), 35);
  });

  it('turns a hood into a low roll round the neck', async () => {
    const half =
      'M383 240 H480 L590 300 Q640 340 655 520 L660 860 L590 865 L570 800 L560 850 H383Z';
    const hood = '<ellipse cx="384" cy="205" rx="128" ry="120" fill="#667"/>';
    const { shape, place, panelAt } = await read(svg(mirrored(half, '#778') + hood), LONG_TOP);

    expect(panelAt(point(AXIS, 120))).toBe(Panel.None);
    expect(panelAt(point(AXIS, 230))).toBe(Panel.None);
    expectNear(shape.torso.shoulder.right, place(point(570, 290)), 30);
  });

  it('keeps a roll neck standing above the shoulder line', async () => {
    const half = TEE_HALF.replace('M383 215 Q440 215 455 150', 'M383 70 H440 L445 150');
    const { shape, place, panelAt } = await read(svg(mirrored(half, '#623')), TEE);

    expectNear(shape.torso.neck.right, place(point(445, 150)), 12);
    expect(panelAt(point(AXIS, 140))).toBe(Panel.Body);
  });

  it('hangs a strapless dress below shoulders that it does not have', async () => {
    const half = 'M383 170 Q450 140 520 160 L495 380 L600 880 L383 900Z';
    const dress = { kind: 'dress', sleeve: 'none', length: 'knee' };
    const { shape } = await read(svg(mirrored(half, '#235')), dress);

    expect(shape.torso.neck.left.y).toBeLessThan(shape.torso.neckFront.y - 100);
  });

  it('measures a halter at the bust, not on the way down to it', async () => {
    const half = 'M383 150 L425 130 L535 340 L550 850 H383Z';
    const { shape } = await read(svg(mirrored(half, '#722')), { ...TEE, sleeve: 'none' });

    expect(distance(shape.torso.seam.left[0], shape.torso.seam.right[0])).toBeGreaterThan(270);
  });

  it("looks past the back's neckband for a fainter front neckline", async () => {
    const tee = mirrored(
      TEE_HALF.replace('M383 215 Q440 215 455 150', 'M383 156 L455 150'),
      '#eee',
    );
    const back =
      '<path d="M316 152 Q384 158 452 152 Q440 174 384 174 Q328 174 316 152Z" fill="#111"/>';
    const front =
      '<path d="M314 152 A70 85 0 0 0 454 152" fill="none" stroke="#ddd" stroke-width="3"/>';
    const { shape, place } = await read(svg(tee + back + front), TEE);

    expectNear(shape.torso.neckFront, place(point(AXIS, 237)), 10);
  });

  it('keeps a contrasting neckband, whose seam is a clearer edge than the opening', async () => {
    const tee = mirrored(
      TEE_HALF.replace('M383 215 Q440 215 455 150', 'M383 156 L455 150'),
      '#eee',
    );
    const band =
      '<path d="M320 152 A64 72 0 0 0 448 152" fill="none" stroke="#16c" stroke-width="12"/>';
    const label = '<rect x="350" y="170" width="68" height="47" fill="#444"/>';
    const { panelAt } = await read(svg(tee + label + band), TEE);

    expect([195, 225].map((y) => panelAt(point(AXIS, y)))).toEqual([Panel.None, Panel.Body]);
  });

  it('opens a notch in a round neck, where the wrong side of the back shows', async () => {
    const tee = mirrored(
      TEE_HALF.replace('M383 215 Q440 215 455 150', 'M383 156 L455 150'),
      '#28a',
    );
    const inside = '<path d="M314 152 A70 65 0 0 0 454 152Z" fill="#111"/>';
    const notch = '<path d="M349 205 H419 L384 275Z" fill="#bbb"/>';
    const { panelAt } = await read(svg(tee + notch + inside), TEE);

    expect([0, 40].map((aside) => panelAt(point(AXIS + aside, 245)))).toEqual([
      Panel.None,
      Panel.Body,
    ]);
  });

  it("deepens a white collar's faint edge, and leaves the cloth white", async () => {
    const edge =
      '<path d="M320 170 V240 H448 V170" fill="none" stroke="#f6f6f6" stroke-width="3"/>';
    const { colourAt } = await read(
      svg(
        mirrored(TEE_HALF.replace('Q440 215 455 150', 'L425 115 H435 L455 150'), '#fcfcfc') + edge,
      ),
      TEE,
    );

    expect(colourAt(point(340, 240))[0]).toBeLessThan(235);
    expect(colourAt(point(340, 300))[0]).toBe(0xfc);
  });

  it('gives a cap sleeve its whole cuff', async () => {
    const half = 'M383 215 Q440 215 455 150 L560 190 L670 320 Q620 385 545 392 V790 H383Z';
    const { shape } = await read(svg(mirrored(half, '#246')), TEE);

    for (const { outer, inner } of Object.values(shape.sleeves)) {
      expect(distance(outer.at(-1), inner.at(-1))).toBeGreaterThan(100);
    }
  });

  it('finds the armpit and cuff whatever the width, and wherever the sleeves point', async () => {
    const chests = fc.integer({ min: 80, max: 105 });
    const angles = fc.integer({ min: 15, max: 80 });
    const property = fc.asyncProperty(chests, angles, async (chest, degrees) => {
      const [sin, cos] = [Math.sin, Math.cos].map((of) => of((degrees * Math.PI) / 180));
      const at = (x, y) => point(AXIS + x * chest, 200 + y * chest);
      const [shoulder, armpit] = [at(1, 0.25), at(1, 1.25)];
      const inner = at(1 + 2 * sin, 1.25 + 2 * cos);
      const outer = at(1 + 2 * sin + 0.55 * cos, 1.25 + 2 * cos - 0.55 * sin);
      const corners = [
        at(-0.01, 0.45),
        at(0.4, 0),
        shoulder,
        at(1.3, 0.45),
        outer,
        inner,
        armpit,
        at(1, 3.6),
        at(-0.01, 3.6),
      ];
      const half = `M${corners.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
      const { shape, place } = await read(svg(mirrored(half, '#a33')), LONG_TOP);

      expectNear(shape.torso.seam.right[0], place(armpit), 0.25 * chest);
      expectNear(shape.sleeves.right.outer.at(-1), place(outer), 0.12 * chest);
      expectNear(shape.sleeves.right.inner.at(-1), place(inner), 0.12 * chest);
    });
    await fc.assert(property, { seed: 1, numRuns: 8 });
  });
});

describe('trousers and skirts', () => {
  it.each(['ankle', 'thigh'])('finds the crotch and hems of %s-length trousers', async (length) => {
    const { shape, points, place } = await readDrawn({ kind: 'trousers', sleeve: 'none', length });

    expectNear(shape.legs.left.inner[0], place(points.crotch), 25);
    for (const side of SIDES) {
      expectNear(shape.seam[side][0], place(points.waist[side]), 15);
      expectNear(shape.legs[side].outer.at(-1), place(points.cuffOuter[side]), 15);
      expectNear(shape.legs[side].inner.at(-1), place(points.cuffInner[side]), 15);
    }
  });

  it('parts legs that touch all the way down', async () => {
    const trousers = { kind: 'trousers', sleeve: 'none', length: 'ankle' };
    const { panelAt } = await read(
      svg(mirrored('M383 100 H490 L520 300 L490 920 H383Z', '#235')),
      trousers,
    );

    expect([200, 600].map((y) => panelAt(point(340, y)))).toEqual([Panel.Body, Panel.LeftLimb]);
    expect(panelAt(point(430, 600))).toBe(Panel.RightLimb);
  });

  it('gives a skirt one panel', async () => {
    const { garment, shape } = await readDrawn({ kind: 'skirt', sleeve: 'none', length: 'calf' });

    expect(shape.legs).toBeUndefined();
    expect(new Set(garment.panels.data)).toEqual(new Set([Panel.None, Panel.Body]));
  });
});
