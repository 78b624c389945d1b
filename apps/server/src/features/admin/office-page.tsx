import { randomUUID } from 'node:crypto';
import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import type { ComponentChildren } from 'preact';
import type { ShopSettings } from '../../platform/platform.ts';

/** Fields of a posted form, or of the page's query string. */
export type Fields = Partial<Record<string, string>>;

/** What an action did, in the past tense and without a full stop. */
export interface Decision {
  did: string;
  /** Named after `did`. Kept apart from it, so that the name goes when the account is deleted. */
  person?: { id: string; name: string };
}

/** A feature's page in the back office, at /admin/<slug>. */
export interface OfficePage {
  slug: string;
  title: string;
  /** How many things there need a person; shown in the menu of every page. */
  waiting?(): PromiseLike<number>;
  render(query: Fields): Promise<ComponentChildren>;
  /** What the page's `Action` forms do. The message of an `ApiError` is shown on the page. */
  actions?: Record<string, (id: string, fields: Fields) => Promise<Decision>>;
}

export const ROWS_SHOWN = 200;

export const shopTime = (time: Date, { timeZone }: ShopSettings): string =>
  format(time, 'd MMM yyyy, HH:mm', { in: tz(timeZone) });

interface TableProps {
  empty: string;
  headings: string[];
  rows: ComponentChildren[][];
}

export const Table = ({ empty, headings, rows }: TableProps) => (
  <div class="card">
    {rows.length === 0 ? (
      empty
    ) : (
      <table>
        <tr>
          {headings.map((heading) => (
            <th>{heading}</th>
          ))}
        </tr>
        {rows.map((cells) => (
          <tr>
            {cells.map((cell, column) => (
              <td data-heading={headings[column]}>{cell}</td>
            ))}
          </tr>
        ))}
      </table>
    )}
    {rows.length === ROWS_SHOWN && <p>Only the first {ROWS_SHOWN} are shown.</p>}
  </div>
);

interface ActionProps {
  name: string;
  id: string;
  label: string;
  secondary?: boolean;
  /** Further inputs. */
  children?: ComponentChildren;
}

/** A button that posts to its own page. However often it is sent, it acts once. */
export const Action = ({ name, id, label, secondary, children }: ActionProps) => (
  <form method="post">
    <input type="hidden" name="action" value={name} />
    <input type="hidden" name="id" value={id} />
    <input type="hidden" name="formId" value={randomUUID()} />
    {children}
    <button class={secondary ? 'secondary' : undefined}>{label}</button>
  </form>
);
