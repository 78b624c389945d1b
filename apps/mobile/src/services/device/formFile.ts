import type { EncodedPicture } from './imageEncoder';

/** React Native streams the file from its address. Android refuses a part without a real type. */
export async function appendPicture(form: FormData, field: string, { uri, type }: EncodedPicture) {
  form.append(field, { uri, type, name: type.replace('/', '.') } as unknown as Blob);
}
