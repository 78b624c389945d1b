import {
  categorySchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  ownProductQuerySchema,
  pageSchema,
  productInputSchema,
  productPatchSchema,
  productQuerySchema,
  productSchema,
} from '@ar-clothing/contract';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../../platform/http/api.ts';
import { wholeList } from '../../platform/paging.ts';
import type { Platform } from '../../platform/platform.ts';
import { signedIn } from '../accounts/access.ts';
import { listCategories } from './categories.ts';
import { browseProducts, listOwnProducts, viewProduct } from './products.ts';
import { changeProduct, createProduct, type Saver } from './save-product.ts';

type Keyed = FastifyRequest<{ Headers: { 'idempotency-key'?: string } }>;

const saverOf = (request: Keyed): Saver => ({
  retailerId: signedIn(request).id,
  saveKey: request.headers['idempotency-key'],
});

export function addProductRoutes(api: Api, platform: Platform): void {
  const { db } = platform;
  const anyone = { access: 'guest' } as const;
  const retailers = { access: ['retailer'] } as const;
  const headers = idempotencyHeadersSchema;
  const page = { 200: pageSchema(productSchema) };

  api.get(
    '/categories',
    { config: anyone, schema: { response: { 200: pageSchema(categorySchema) } } },
    async () => wholeList(await listCategories(db)),
  );

  api.get(
    '/products',
    { config: anyone, schema: { querystring: productQuerySchema, response: page } },
    ({ query }) => browseProducts(db, query),
  );

  api.get(
    '/products/:id',
    { config: anyone, schema: { params: idParamsSchema, response: { 200: productSchema } } },
    ({ params, user }) => viewProduct(db, params.id, user?.id),
  );

  api.get(
    '/shop/products',
    { config: retailers, schema: { querystring: ownProductQuerySchema, response: page } },
    (request) => listOwnProducts(db, signedIn(request).id, request.query),
  );

  api.post(
    '/products',
    {
      config: retailers,
      schema: { headers, body: productInputSchema, response: { 201: productSchema } },
    },
    async (request, reply) =>
      reply.status(201).send(await createProduct(platform, saverOf(request), request.body)),
  );

  api.patch(
    '/products/:id',
    {
      config: retailers,
      schema: {
        headers,
        params: idParamsSchema,
        body: productPatchSchema,
        response: { 200: productSchema },
      },
    },
    (request) => changeProduct(platform, saverOf(request), request.params.id, request.body),
  );
}
