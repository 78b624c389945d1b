import {
  addressInputSchema,
  addressPatchSchema,
  addressSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  pageSchema,
  ROLES,
} from '@ar-clothing/contract';
import type { Api } from '../../platform/http/api.ts';
import { wholeList } from '../../platform/paging.ts';
import type { Platform } from '../../platform/platform.ts';
import { signedIn } from './access.ts';
import { addAddress, changeAddress, listAddresses, removeAddress } from './addresses.ts';

export function addAddressRoutes(api: Api, { db }: Platform): void {
  const config = { access: ROLES };

  api.get(
    '/addresses',
    { config, schema: { response: { 200: pageSchema(addressSchema) } } },
    async (request) => wholeList(await listAddresses(db, signedIn(request).id)),
  );

  api.post(
    '/addresses',
    {
      config,
      schema: {
        headers: idempotencyHeadersSchema,
        body: addressInputSchema,
        response: { 201: addressSchema },
      },
    },
    async (request, reply) => {
      const saveKey = request.headers['idempotency-key'];
      const address = await addAddress(db, signedIn(request).id, request.body, saveKey);
      return reply.status(201).send(address);
    },
  );

  api.patch(
    '/addresses/:id',
    {
      config,
      schema: {
        params: idParamsSchema,
        body: addressPatchSchema,
        response: { 200: addressSchema },
      },
    },
    (request) => changeAddress(db, signedIn(request).id, request.params.id, request.body),
  );

  api.delete(
    '/addresses/:id',
    { config, schema: { params: idParamsSchema } },
    async (request, reply) => {
      await removeAddress(db, signedIn(request).id, request.params.id);
      return reply.status(204).send();
    },
  );
}
