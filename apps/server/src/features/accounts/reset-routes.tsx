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
import { isUsableResetLink, requestReset, RESET_PATH, resetPassword } from './password-reset.ts';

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
  const link = z.object({ token: z.string().default('') });

  api.post(
    '/auth/forgot',
    { config, schema: { body: forgotPasswordSchema, response: { 200: messageSchema } } },
    async ({ body, ip }) => {
      await requestReset(platform, body.email, ip);
      return { message: FORGOT_PASSWORD_MESSAGE };
    },
  );

  await addPages(api, (pages) => {
    // Opening the link does not use it up: mail scanners open links too.
    pages.get(RESET_PATH, { config, schema: { querystring: link } }, async ({ query }, reply) =>
      (await isUsableResetLink(platform, query.token))
        ? sendForm(reply, query.token)
        : sendExpired(reply),
    );

    pages.post(
      RESET_PATH,
      { config, schema: { body: link.extend({ password: z.string() }) } },
      async ({ body: { token, password } }, reply) => {
        if (!(await isUsableResetLink(platform, token))) return sendExpired(reply);
        const { error } = newPasswordSchema.safeParse(password);
        if (error) return sendForm(reply, token, error.issues[0].message);
        if (!(await resetPassword(platform, token, password))) return sendExpired(reply);
        return sendNotice(reply, 200, 'Password changed', 'Sign in with it in the app.');
      },
    );
  });
}
