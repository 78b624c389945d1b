import type { EncodedPicture } from './imageEncoder';

export async function appendPicture(form: FormData, field: string, { uri, type }: EncodedPicture) {
  form.append(field, await (await fetch(uri)).blob(), type.replace('/', '.'));
}
