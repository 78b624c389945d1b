import {
  ACCOUNT,
  FORGOT_PASSWORD_MESSAGE,
  forgotPasswordSchema,
  messageSchema,
  newPasswordSchema,
} from '@ar-clothing/contract';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Api } from '../../platform/http/api.ts';
import { addPages } from '../../platform/http/forms.ts';
import { Problem, sendPage } from '../../platform/http/page.tsx';
import type { Platform } from '../../platform/platform.ts';
import { isUsableResetLink, requestReset, RESET_PATH, redeemResetLink } from './password-reset.ts';

const SCRIPT_PATH = `${RESET_PATH}.js`;

/** Posts the token from the link's fragment, which only the browser has. */
const SCRIPT = `const [form] = document.forms;
form.token.value = new URLSearchParams(location.hash.slice(1)).get('token');
history.replaceState(null, '', location.pathname);
form.submit();`;

const sendOpening = (reply: FastifyReply) =>
  sendPage(
    reply,
    { title: 'Choose a new password', narrow: true },
    <form method="post" action={RESET_PATH}>
      <input type="hidden" name="token" />
      <noscript>Turn JavaScript on, and open the link again.</noscript>
      <script src={SCRIPT_PATH} />
    </form>,
  );

const sendForm = (reply: FastifyReply, token: string, problem?: string) =>
  sendPage(
    reply,
    { title: 'Choose a new password', narrow: true, status: problem ? 400 : 200 },
    <form class="card" method="post" action={RESET_PATH}>
      <h1>Choose a new password</h1>
      <Problem text={problem} />
      <input type="hidden" name="token" value={token} />
      <label>
        New password (at least {ACCOUNT.minPassword} characters)
        <input type="password" name="password" autocomplete="new-password" required />
      </label>
      <button>Save password</button>
    </form>,
  );

const sendNotice = (reply: FastifyReply, status: number, title: string, text: string) =>
  sendPage(
    reply,
    { title, narrow: true, status },
    <div class="card">
      <h1>{title}</h1>
      <p>{text}</p>
    </div>,
  );

const sendExpired = (reply: FastifyReply) =>
  sendNotice(reply, 410, 'This link no longer works', 'Ask for a new one in the app.');

export async function addResetRoutes(api: Api, platform: Platform): Promise<void> {
  const config = { access: 'public' } as const;
  const body = z.object({ token: z.string().default(''), password: z.string().optional() });

  api.post(
    '/auth/forgot',
    { config, schema: { body: forgotPasswordSchema, response: { 200: messageSchema } } },
    async ({ body: { email }, ip }) => {
      await requestReset(platform, email, ip);
      return { message: FORGOT_PASSWORD_MESSAGE };
    },
  );

  await addPages(api, (pages) => {
    pages.get(RESET_PATH, { config }, (_request, reply) => sendOpening(reply));
    pages.get(SCRIPT_PATH, { config }, (_request, reply) =>
      reply.type('text/javascript').send(SCRIPT),
    );

    pages.post(
      RESET_PATH,
      { config, schema: { body } },
      async ({ body: { token, password } }, reply) => {
        if (!(await isUsableResetLink(platform, token))) return sendExpired(reply);
        // Opening the link does not use it up: mail scanners open links too.
        if (password === undefined) return sendForm(reply, token);
        const { error } = newPasswordSchema.safeParse(password);
        if (error) return sendForm(reply, token, error.issues[0].message);
        if (!(await redeemResetLink(platform, token, password))) return sendExpired(reply);
        return sendNotice(reply, 200, 'Password changed', 'Sign in with it in the app.');
      },
    );
  });
}
