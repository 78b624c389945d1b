export const sampleUser = (changes = {}) => ({
  id: 'user-1',
  email: 'customer@example.com',
  name: 'Test Customer',
  phone: null,
  avatarKey: null,
  avatarUrl: null,
  role: 'customer',
  approval: 'approved',
  hasPassword: true,
  hasGoogle: false,
  notifications: { order_status: true, new_arrival: true, deal: true },
  createdAt: '2027-01-01T00:00:00.000Z',
  ...changes,
});

const TOP = { kind: 'top', sleeve: 'short', length: 'hip' };

export const sampleCategory = { id: 'category-1', name: 'Tops', sort: 1, defaultCut: TOP };

export const sampleProduct = (changes = {}) => ({
  id: 'product-1',
  retailerId: 'retailer-1',
  shopName: 'Test Shop',
  categoryId: sampleCategory.id,
  name: 'Striped tee',
  description: 'Soft cotton.',
  priceMinor: 1500,
  currency: 'PKR',
  colour: 'Navy',
  photos: ['/media/photo.jpg'],
  photoKeys: ['photo.jpg'],
  coverKey: 'photo.jpg',
  tryOnImageUrl: '/media/garment.png',
  tryOn: {
    ...TOP,
    imageKey: 'garment.png',
    status: 'ready',
    problem: null,
    cutoutKey: 'cutout.png',
    collar: null,
  },
  status: 'active',
  variants: [{ id: 'variant-1', productId: 'product-1', size: 'M', stock: 2 }],
  createdAt: '2027-01-01T00:00:00.000Z',
  ...changes,
});
