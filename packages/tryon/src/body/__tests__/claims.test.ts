import { expect, it } from 'vitest';
import { fieldOf } from '../../raster/create.ts';
import { above } from '../../raster/sets.ts';
import { claimsOf } from '../parse/claims.ts';
import { confineToArms } from '../parse/find-arms.ts';
import { findFace } from '../parse/find-head.ts';
import { absent } from '../parse/logits.ts';
import { Material } from '../parse/material.ts';
import { at, logitsOf, NAVY, sceneOf, SIZE, SKIN } from './blocks.ts';

const FACE = [85, 5, 30, 45, SKIN, Material.Skin];

/** The claims on a scene of which the prompts found only the person and the given parts. */
function claimsOn({ scene, labels }, found) {
  const none = absent(SIZE);
  const likeness = fieldOf(SIZE, (i) => Number(labels.data[i] === Material.Skin));
  const parts = ['face', 'hair', 'top', 'lower', 'shoes', 'bareLegs'].map((part) => [part, none]);
  const pair = { left: none, right: none };
  const features = { data: new Float32Array(256 * 64 * 64), columns: 64 };
  const evidence = {
    ...Object.fromEntries(parts),
    bareArms: pair,
    sleeves: pair,
    likeness,
    skin: likeness,
    person: scene.outline,
    ...found,
  };
  return claimsOf({ ...scene, features }, evidence, above(scene.outline, 0));
}

it("drops the faint answer of the face's prompt on a lock beside the neck", async () => {
  const { scene } = sceneOf([]);
  const face = await findFace({ ...scene, segment: async () => absent(SIZE, 2) }, absent(SIZE));
  expect([at(face, 100, 45) > 0, at(face, 78, 50) > 0]).toEqual([true, false]);
});

it("drops the faint answer of an arm's prompt on the chest", () => {
  const logits = absent(SIZE, 2);
  confineToArms(sceneOf([]).scene, logits);
  expect([at(logits, 55, 100) > 0, at(logits, 100, 90) > 0]).toEqual([true, false]);
});

it('claims a thin far arm that no prompt answered to', () => {
  const claims = claimsOn(sceneOf([FACE, [54, 80, 4, 30, SKIN, Material.Skin]]), {});
  expect(at(claims[Material.Skin], 56, 95)).toBeGreaterThan(0);
});

it("claims the end of a dark lock that the hair's prompt left out", () => {
  const drawn = sceneOf([
    [75, 0, 50, 25, [25, 18, 15], Material.Hair],
    FACE,
    [75, 25, 10, 35, [70, 45, 30], Material.Hair],
  ]);
  const hair = fieldOf(SIZE, (i) =>
    drawn.labels.data[i] === Material.Hair && i < 25 * SIZE.width ? 6 : -6,
  );
  const claims = claimsOn(drawn, { hair, face: logitsOf(drawn.labels, Material.Skin) });
  expect(at(claims[Material.Hair], 80, 55)).toBeGreaterThan(0);
});

it('claims for the top a corner that an arm cuts off, though the trousers answer to it', () => {
  const drawn = sceneOf([
    [70, 50, 60, 90, NAVY, Material.Upper],
    [60, 115, 10, 20, [110, 130, 190], Material.Lower],
    [70, 140, 60, 90, [15, 15, 15], Material.Lower],
  ]);
  const top = fieldOf(SIZE, (i) => (drawn.labels.data[i] === Material.Upper ? 6 : -2));
  const claims = claimsOn(drawn, { top, lower: logitsOf(drawn.labels, Material.Lower) });
  expect([
    at(claims[Material.Upper], 64, 125) > 0,
    at(claims[Material.Upper], 72, 145) > 0,
  ]).toEqual([true, false]);
});
