import { randomUUID } from 'node:crypto';
import { idSchema, optionalText, signInSchema } from '@ar-clothing/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError, notFound } from '../../platform/errors.ts';
import type { Feature } from '../../platform/feature.ts';
import type { Api } from '../../platform/http/api.ts';
import { addPages } from '../../platform/http/forms.ts';
import type { Platform } from '../../platform/platform.ts';
import { wrongPassword } from '../../platform/passwords.ts';
import { adminOf, signInAdmin, signOutAdmin } from './admins.ts';
import { decideOnce, decisionsPage, describeDecision } from './decisions.tsx';
import type { OfficePage } from './office-page.tsx';
import { sendOfficePage, sendSignIn } from './views.tsx';

const COOKIE = 'office_session';
const HOME = '/admin';
const ADMIN = 'adminEmail';

// The back office has its own sign-in, by cookie; the app's tokens mean nothing here.
const config = { access: 'public' } as const;
const field = optionalText(1000);
const fieldsSchema = z.record(z.string(), field);
const actionSchema = z
  .object({ action: z.string(), id: idSchema, formId: idSchema.default(randomUUID) })
  .catchall(field);

const tokenOf = (request: FastifyRequest) => request.cookies[COOKIE] ?? '';

/** The cookie is SameSite too, but that alone would trust other ports and subdomains. */
async function refuseForeignForms({ method, headers, host }: FastifyRequest, ownOrigin: string) {
  const { origin } = headers;
  if (method !== 'POST' || !origin || origin === ownOrigin || URL.parse(origin)?.host === host)
    return;
  throw new ApiError('forbidden', 'This form came from another site');
}

function messageOf(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  throw error;
}

function addSignIn(pages: Api, platform: Platform, firstPage: string): void {
  pages.get(HOME, { config }, async (request, reply) =>
    (await adminOf(platform, tokenOf(request))) ? reply.redirect(firstPage) : sendSignIn(reply),
  );

  pages.post(
    `${HOME}/login`,
    { config, schema: { body: z.object({ email: z.string(), password: z.string() }) } },
    async ({ body, ip }, reply) => {
      try {
        const credentials = signInSchema.safeParse(body);
        if (!credentials.success) throw wrongPassword();
        const token = await signInAdmin(platform, credentials.data, ip);
        const secure = platform.settings.publicUrl().startsWith('https:');
        reply.setCookie(COOKIE, token, { path: HOME, httpOnly: true, sameSite: 'strict', secure });
        return reply.redirect(firstPage, 303);
      } catch (error) {
        return sendSignIn(reply, body.email, messageOf(error));
      }
    },
  );

  pages.post(`${HOME}/logout`, { config }, async (request, reply) => {
    await signOutAdmin(platform, tokenOf(request));
    return reply.clearCookie(COOKIE, { path: HOME }).redirect(HOME, 303);
  });
}

function addOfficePages(pages: Api, platform: Platform, menu: OfficePage[]): void {
  const schema = { params: z.object({ slug: z.string() }), querystring: fieldsSchema };

  pages.decorateRequest(ADMIN, '');
  async function onRequest(request: FastifyRequest, reply: FastifyReply) {
    const email = await adminOf(platform, tokenOf(request));
    if (!email) return reply.redirect(HOME, 303);
    request.setDecorator(ADMIN, email);
  }

  function pageAt(slug: string): OfficePage {
    const page = menu.find((entry) => entry.slug === slug);
    if (!page) throw notFound('page');
    return page;
  }

  pages.get(`${HOME}/:slug`, { config, onRequest, schema }, async ({ params, query }, reply) => {
    const done = await describeDecision(platform.db, query.done);
    return sendOfficePage(reply, { menu, page: pageAt(params.slug), query, done });
  });

  pages.post(
    `${HOME}/:slug`,
    { config, onRequest, schema: { ...schema, body: actionSchema } },
    async (request, reply) => {
      const { params, query, body } = request;
      const page = pageAt(params.slug);
      const act = new Map(Object.entries(page.actions ?? {})).get(body.action);
      if (!act) throw notFound('action');
      try {
        const form = { id: body.formId, adminEmail: request.getDecorator<string>(ADMIN) };
        await decideOnce(platform, form, () => act(body.id, body));
      } catch (error) {
        return sendOfficePage(reply, { menu, page, query, problem: messageOf(error) });
      }
      return reply.redirect(`${HOME}/${page.slug}?done=${body.formId}`, 303);
    },
  );
}

export const adminFeature = (platform: Platform, menu: OfficePage[]): Feature => ({
  routes: (api) =>
    addPages(api, (pages) => {
      pages.addHook('onRequest', (request) =>
        refuseForeignForms(request, platform.settings.publicUrl()),
      );
      addSignIn(pages, platform, `${HOME}/${menu[0].slug}`);
      addOfficePages(pages, platform, [...menu, decisionsPage(platform)]);
    }),
});
