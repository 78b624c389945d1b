import {
  idempotencyHeadersSchema,
  idParamsSchema,
  pageSchema,
  tryOnAllowanceSchema,
  tryOnJobSchema,
  tryOnListQuerySchema,
  tryOnPollQuerySchema,
  tryOnReuseSchema,
  tryOnUploadSchema,
} from '@ar-clothing/contract';
import { invalidField } from '../../platform/errors.ts';
import type { Api } from '../../platform/http/api.ts';
import { readUpload } from '../../platform/http/upload.ts';
import type { Platform } from '../../platform/platform.ts';
import { enforceRateLimit, type RateLimit } from '../../platform/rate-limit.ts';
import { signedIn } from '../accounts/access.ts';
import { UPLOAD_LIMIT } from '../media/feature.ts';
import type { TryOnService } from '../garments/service.ts';
import { countTries, lastPhotoKey } from './allowance.ts';
import { holdPolls } from './held-polls.ts';
import { cancelSending, deleteJob, listJobs, toJob } from './records.ts';
import { createSubmitter } from './submit.ts';

const headers = idempotencyHeadersSchema;

const CANCEL_LIMIT: RateLimit = { ...UPLOAD_LIMIT, name: 'cancel try-on' };

const FIELD_ADVICE: Record<string, string> = {
  productId: 'Give the id of the product to try on',
  withProductId: 'Give the id of the outfit’s other product',
  bare: 'Give true or false',
};

function readLook(fields: unknown) {
  const { data, error } = tryOnUploadSchema.safeParse(fields);
  if (data) return data;
  const field = String(error.issues[0].path[0]);
  throw invalidField(field, FIELD_ADVICE[field]);
}

export async function addJobRoutes(
  api: Api,
  platform: Platform,
  service: TryOnService,
): Promise<void> {
  const config = { access: ['customer'] } as const;
  const submit = createSubmitter(platform, service);
  const poll = await holdPolls(api, platform);

  api.post(
    '/tryon',
    {
      config,
      schema: {
        description:
          'Multipart `productId` and `photo` (JPEG or PNG), or JSON to reuse a photo. Either may add `withProductId` and `bare`.',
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
        const { inputPhotoKey, ...look } = request.body;
        const job = await submit.withStoredPhoto({ ...sender, ...look }, inputPhotoKey);
        return reply.status(201).send(toJob(job));
      }
      const { fields, bytes } = await readUpload(request, 'photo');
      const job = await submit.withNewPhoto({ ...sender, ...readLook(fields) }, bytes);
      return reply.status(201).send(toJob(job));
    },
  );

  api.get(
    '/tryon',
    {
      config,
      schema: { querystring: tryOnListQuerySchema, response: { 200: pageSchema(tryOnJobSchema) } },
    },
    (request) => listJobs(platform, signedIn(request).id, request.query),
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
    {
      config,
      schema: {
        params: idParamsSchema,
        querystring: tryOnPollQuerySchema,
        response: { 200: tryOnJobSchema },
      },
    },
    (request, reply) => poll(signedIn(request).id, request.params.id, request.query.wait, reply),
  );

  api.delete(
    '/tryon/sending',
    {
      config,
      schema: {
        description: 'Cancels by `Idempotency-Key`, before or after the job is made.',
        headers: headers.required(),
      },
    },
    async (request, reply) => {
      const userId = signedIn(request).id;
      await enforceRateLimit(platform, CANCEL_LIMIT, { account: userId, address: request.ip });
      await cancelSending(platform, userId, request.headers['idempotency-key']);
      return reply.status(204).send();
    },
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
