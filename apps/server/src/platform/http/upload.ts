import { PICTURE } from '@ar-clothing/contract';
import type { FastifyMultipartOptions } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { ApiError, invalidField } from '../errors.ts';

export const MULTIPART_OPTIONS: FastifyMultipartOptions = {
  limits: { fileSize: PICTURE.maxBytes, files: 1, fields: 8, fieldSize: 1024 },
  // It misses some oversized files, so `truncated` is checked instead.
  throwFileSizeLimit: false,
};

/** Room for the boundaries and text fields around the file. */
const ENVELOPE_BYTES = 64 * 1024;

const tooLarge = () =>
  new ApiError('too_large', `The picture is larger than ${PICTURE.maxBytes / 2 ** 20} MB`);

export interface Upload {
  fields: Record<string, unknown>;
  bytes: Buffer;
}

/** Reads a multipart request with one file, whichever order its parts come in. */
export async function readUpload(request: FastifyRequest, fileField: string): Promise<Upload> {
  if (!request.isMultipart()) {
    throw new ApiError('unsupported_type', 'Send the picture as multipart/form-data');
  }
  if (Number(request.headers['content-length']) > PICTURE.maxBytes + ENVELOPE_BYTES) {
    throw tooLarge();
  }
  const fields: Upload['fields'] = {};
  let bytes: Buffer | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') {
        fields[part.fieldname] = part.value;
        continue;
      }
      const received = await part.toBuffer();
      if (part.file.truncated) throw tooLarge();
      if (part.fieldname === fileField) bytes = received;
    }
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('invalid_request', 'The upload was cut short, or is not one picture');
  }
  if (!bytes) throw invalidField(fileField, `Attach the picture as "${fileField}"`);
  return { fields, bytes };
}
