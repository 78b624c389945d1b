import sharp from 'sharp';
import { form, ok } from './client.ts';

export const SHOP = {
  name: 'Test shop',
  line1: '1 Mall Road',
  city: 'Lahore',
  lat: 31.55,
  lng: 74.34,
};
export const ADDRESS = {
  label: 'Home',
  line1: '2 Canal Road',
  city: 'Lahore',
  lat: 31.52,
  lng: 74.35,
};

export const plainPicture = (background = '#4477aa', width = 60, height = 80) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

export const upload = async (client, purpose, file) =>
  (await ok(client.post('/media', form({ purpose, file: file ?? (await plainPicture()) })))).key;

export const categoryNamed = async (client, name) =>
  (await ok(client.get('/categories'))).items.find((category) => category.name === name);

/** Publishes a product with one photo. Give `garment` (image bytes and cut) for a try-on image. */
export async function publish(retailer, { garment, ...fields } = {}) {
  const product = {
    name: 'Plain tee',
    categoryId: (await categoryNamed(retailer, 'Tops')).id,
    priceMinor: 1500,
    status: 'active',
    variants: [{ size: 'M', stock: 5 }],
    ...(garment
      ? { tryOn: { imageKey: await upload(retailer, 'garment', garment.image), ...garment.cut } }
      : { photoKeys: fields.photoKeys ?? [await upload(retailer, 'product')] }),
    ...fields,
  };
  return ok(retailer.post('/products', product));
}
