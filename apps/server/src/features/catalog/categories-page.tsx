import { randomUUID } from 'node:crypto';
import { CATEGORY, GARMENT_KINDS, garmentCutSchema, requiredText } from '@ar-clothing/contract';
import type { Platform } from '../../platform/platform.ts';
import { Action, Table, type OfficePage } from '../admin/office-page.tsx';
import {
  addCategory,
  allCategories,
  moveCategory,
  renameCategory,
  setCategoryHidden,
} from './edit-categories.ts';
import { readField } from './office-fields.ts';

const KIND_LABEL = 'Tried on as';

const readName = (typed?: string) =>
  readField('Name', requiredText(CATEGORY.maxName), typed).replace(/\s+/g, ' ');

export function categoriesPage({ db }: Platform): OfficePage {
  const move = (step: -1 | 1, way: string) => async (id: string) => ({
    did: `Moved the category ${(await moveCategory(db, id, step)).name} ${way}`,
  });
  const setHidden = (hidden: boolean, verb: string) => async (id: string) => ({
    did: `${verb} the category ${(await setCategoryHidden(db, id, hidden)).name}`,
  });

  return {
    slug: 'categories',
    title: 'Categories',

    actions: {
      async add(_id, fields) {
        const name = readName(fields.name);
        await addCategory(
          db,
          name,
          readField(KIND_LABEL, garmentCutSchema.shape.kind, fields.kind),
        );
        return { did: `Added the category ${name}` };
      },
      async rename(id, fields) {
        const name = readName(fields.name);
        const before = await renameCategory(db, id, name);
        return { did: `Renamed the category ${before.name} to ${name}` };
      },
      up: move(-1, 'up'),
      down: move(1, 'down'),
      hide: setHidden(true, 'Hid'),
      show: setHidden(false, 'Showed'),
    },

    async render() {
      const all = await allCategories(db);
      return (
        <>
          <p>
            A hidden category has no chip in Shop and takes no more products. Those already in it
            stay on sale.
          </p>
          <Table
            empty="There are no categories."
            headings={['Name', 'Order', 'In Shop']}
            rows={all.map(({ id, name, hidden }, place) => [
              <Action name="rename" id={id} label="Rename" secondary>
                <input
                  name="name"
                  aria-label={`Name of ${name}`}
                  value={name}
                  maxLength={CATEGORY.maxName}
                  required
                />
              </Action>,
              <>
                {place > 0 && <Action name="up" id={id} label="Move up" secondary />}
                {place < all.length - 1 && (
                  <Action name="down" id={id} label="Move down" secondary />
                )}
              </>,
              hidden ? (
                <Action name="show" id={id} label="Hidden: show again" />
              ) : (
                <Action name="hide" id={id} label="Hide" secondary />
              ),
            ])}
          />
          <h2>New category</h2>
          <div class="card">
            <Action name="add" id={randomUUID()} label="Add category">
              <label>
                Name
                <input name="name" maxLength={CATEGORY.maxName} required />
              </label>
              <label>
                {KIND_LABEL}{' '}
                <select name="kind">
                  {GARMENT_KINDS.map((kind) => (
                    <option>{kind}</option>
                  ))}
                </select>
              </label>
            </Action>
          </div>
        </>
      );
    },
  };
}
