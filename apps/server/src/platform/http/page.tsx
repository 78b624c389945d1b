import type { FastifyReply } from 'fastify';
import type { ComponentChildren } from 'preact';
import { render } from 'preact-render-to-string';

const STYLE = `
body { margin: 0; background: #f9fafc; color: #1e2226; font: 16px/1.4 system-ui, sans-serif }
main { max-width: 1040px; margin: 0 auto; padding: 16px }
main.narrow { max-width: 400px; padding-top: 48px }
h1 { font-size: 20px; color: #07090c }
h2 { font-size: 16px; margin-top: 24px; color: #07090c }
a { color: #d4313e }
nav { display: flex; flex-wrap: wrap; gap: 8px; align-items: center }
nav a { padding: 11px 14px; border-radius: 8px; color: #212c3d; text-decoration: none }
nav a[aria-current] { background: #d4313e; color: #fff }
nav form { margin-left: auto }
.card { overflow-x: auto; padding: 16px; border: 1px solid #e9eaeb; border-radius: 12px; background: #fff }
table { width: 100%; border-collapse: collapse; font-size: 14px }
th, td { padding: 8px; border-bottom: 1px solid #edf2f7; text-align: left; overflow-wrap: break-word; max-width: 280px }
th { color: #637381; font-weight: 500 }
td form { display: inline-flex; flex-wrap: wrap; gap: 8px; margin: 2px 8px 2px 0 }
label { display: block; margin-bottom: 16px; font-size: 14px }
label input { display: block; width: 100%; margin-top: 6px }
input, select, button { box-sizing: border-box; min-height: 44px; padding: 0 14px; border: 1px solid #637381; border-radius: 10px; background: #fff; color: inherit; font: inherit }
button { border-color: #d4313e; background: #d4313e; color: #fff; cursor: pointer; white-space: nowrap }
button.secondary { border-color: #212c3d; background: #fff; color: #212c3d }
.narrow button { width: 100%; margin-bottom: 8px }
[role=alert] { padding: 12px 16px; border-radius: 8px; background: #ffebed; color: #aa2731 }
@media (max-width: 700px) {
  tr:first-child { display: none }
  tr + tr + tr td:first-child { margin-top: 12px; padding-top: 16px; border-top: 1px solid #e9eaeb }
  td { display: block; max-width: none; padding: 4px 0; border: 0; overflow-wrap: anywhere }
  td::before { content: attr(data-heading); display: block; color: #637381; font-size: 12px }
}
`;

interface PageOptions {
  title: string;
  /** For a single small form. */
  narrow?: boolean;
  status?: number;
}

/** Answers with a plain server-rendered page. JSX keeps every value in it as text. */
export function sendPage(
  reply: FastifyReply,
  { title, narrow, status = 200 }: PageOptions,
  content: ComponentChildren,
) {
  const page = (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title} · Ar Clothing</title>
        <style dangerouslySetInnerHTML={{ __html: STYLE }} />
      </head>
      <body>
        <main class={narrow ? 'narrow' : undefined}>{content}</main>
      </body>
    </html>
  );
  return reply
    .status(status)
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(`<!doctype html>${render(page)}`);
}

export const Problem = ({ text }: { text?: string }) => (text ? <p role="alert">{text}</p> : null);
