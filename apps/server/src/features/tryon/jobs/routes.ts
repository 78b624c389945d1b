import {
  idempotencyHeadersSchema,
  idParamsSchema,
  pageQuerySchema,
  pageSchema,
  tryOnAllowanceSchema,
  tryOnJobSchema,
  tryOnReuseSchema,
  tryOnUploadSchema,
} from '@ar-clothing/contract';
import { invalidField } from '../../../platform/errors.ts';
import type { Api } from '../../../platform/http/api.ts';
import { readUpload } from '../../../platform/http/upload.ts';
import type { Platform } from '../../../platform/platform.ts';
import { enforceRateLimit } from '../../../platform/rate-limit.ts';
import { signedIn } from '../../accounts/access.ts';
import { UPLOAD_LIMIT } from '../../media/feature.ts';
import type { TryOnService } from '../../garments/service.ts';
import { countTries, lastPhotoKey } from './allowance.ts';
import { deleteJob, listJobs, toJob, viewJob } from './records.ts';
import { createSubmitter } from './submit.ts';

const headers = idempotencyHeadersSchema;

export function addJobRoutes(api: Api, platform: Platform, service: TryOnService): void {
  const config = { access: ['customer'] } as const;
  const submit = createSubmitter(platform, service);

  api.post(
    '/tryon',
    {
      config,
      schema: {
        description: 'Multipart `productId` and `photo` (JPEG or PNG), or JSON to reuse a photo.',
        headers,
        body: tryOnReuseSchema.nullish(),
        response: { 201: tryOnJobSchema },
      },
    },
    async (request, reply) => {
      const userId = signedIn(request).id;
      const sender = { userId, idempotencyKey: request.headers['idempotency-key'] };
      await enforceRateLimit(platform, UPLOAD_LIMIT, { account: userId, address: request.ip });

      if (request.body) {
        const { productId, inputPhotoKey } = request.body;
        const job = await submit.withStoredPhoto({ ...sender, productId }, inputPhotoKey);
        return reply.status(201).send(toJob(job));
      }
      const { fields, bytes } = await readUpload(request, 'photo');
      const { data } = tryOnUploadSchema.safeParse(fields);
      if (!data) throw invalidField('productId', 'Give the id of the product to try on');
      return reply
        .status(201)
        .send(toJob(await submit.withNewPhoto({ ...sender, ...data }, bytes)));
    },
  );

  api.get(
    '/tryon',
    {
      config,
      schema: { querystring: pageQuerySchema, response: { 200: pageSchema(tryOnJobSchema) } },
    },
    (request) => listJobs(platform, signedIn(request).id, request.query.cursor),
  );

  api.get(
    '/tryon/allowance',
    { config, schema: { response: { 200: tryOnAllowanceSchema } } },
    async (request) => {
      const { id } = signedIn(request);
      const tries = await countTries(platform, service, platform.db, id);
      return { ...tries, lastPhotoKey: await lastPhotoKey(platform, id) };
    },
  );

  api.get(
    '/tryon/:id',
    { config, schema: { params: idParamsSchema, response: { 200: tryOnJobSchema } } },
    (request) => viewJob(platform, signedIn(request).id, request.params.id),
  );

  api.delete(
    '/tryon/:id',
    { config, schema: { params: idParamsSchema } },
    async (request, reply) => {
      await deleteJob(platform, signedIn(request).id, request.params.id);
      return reply.status(204).send();
    },
  );
}
