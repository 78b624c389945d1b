import type { FastifyReply } from 'fastify';
import { Problem, sendPage } from '../../platform/http/page.tsx';
import type { Fields, OfficePage } from './office-page.tsx';

export const sendSignIn = (reply: FastifyReply, email = '', problem?: string) =>
  sendPage(
    reply,
    { title: 'Back office', narrow: true, status: problem ? 400 : 200 },
    <form class="card" method="post" action="/admin/login">
      <h1>Back office</h1>
      <Problem text={problem} />
      <label>
        E-mail
        <input type="email" name="email" value={email} autocomplete="username" required />
      </label>
      <label>
        Password
        <input type="password" name="password" autocomplete="current-password" required />
      </label>
      <button>Sign in</button>
    </form>,
  );

// After an action the next row stands where the last one did, so for a moment nothing takes a tap.
const AFTER_ACTION = `
[role=status] { padding: 12px 16px; border-radius: 8px; background: #e3f6ec; color: #11603a; overflow-wrap: anywhere }
body::after { content: ''; position: fixed; inset: 0; visibility: hidden; animation: shield 0.7s }
@keyframes shield { from, to { visibility: visible } }
`;

interface OfficeView {
  menu: OfficePage[];
  page: OfficePage;
  query: Fields;
  done?: string;
  problem?: string;
}

export async function sendOfficePage(reply: FastifyReply, view: OfficeView) {
  const { menu, page, query, done, problem } = view;
  const waiting = await Promise.all(menu.map((entry) => entry.waiting?.()));
  return sendPage(
    reply,
    { title: page.title, status: problem ? 409 : 200 },
    <>
      <nav>
        {menu.map(({ slug, title }, i) => (
          <a href={`/admin/${slug}`} aria-current={slug === page.slug ? 'page' : undefined}>
            {title} {waiting[i] ? <strong>({waiting[i]})</strong> : null}
          </a>
        ))}
        <form method="post" action="/admin/logout">
          <button class="secondary">Sign out</button>
        </form>
      </nav>
      <h1>{page.title}</h1>
      {(done ?? problem) && <style dangerouslySetInnerHTML={{ __html: AFTER_ACTION }} />}
      {done && <p role="status">{done}.</p>}
      <Problem text={problem} />
      {await page.render(query)}
    </>,
  );
}
