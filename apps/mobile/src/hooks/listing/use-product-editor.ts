import type { Category, EditableProduct, Product } from '@ar-clothing/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from '@/hooks/ui/use-form';
import { createProductSaver } from '@/services/productSaver';
import { productFormSchema, toProductInput, toProductValues } from '@/utils/productForm';
import { toast } from '@/utils/toast';
import { useRefreshLists } from './use-own-products';
import { useTryOnImage } from './use-try-on-image';
import { useUploadQueue } from './use-upload-queue';

export function useProductEditor(
  product: EditableProduct | undefined,
  categories: Category[],
  onSaved: (saved: Product) => void,
) {
  const refreshLists = useRefreshLists();
  const initialValues = toProductValues(product);
  const [saveProduct] = useState(() =>
    createProductSaver(product && { id: product.id, input: toProductInput(initialValues) }),
  );

  const form = useForm({
    initialValues,
    schema: productFormSchema,
    save: (values) => saveProduct(toProductInput(values)).finally(refreshLists),
    onSaved,
  });

  const tryOn = useTryOnImage(
    form.values.tryOn,
    (value) => void form.setValues((values) => ({ ...values, tryOn: value })),
    categories.find(({ id }) => id === form.values.categoryId)?.defaultCut,
  );

  const queue = useUploadQueue((purpose, key) => {
    if (purpose === 'garment') tryOn.begin(key);
    else void form.setValues((values) => ({ ...values, photoKeys: [...values.photoKeys, key] }));
  });

  // Formik validates the values of the last render, so the submit waits for the next one.
  const [presses, setPresses] = useState(0);
  const submit = useEffectEvent(form.submit);
  useEffect(() => {
    if (presses > 0) submit();
  }, [presses]);

  return {
    form,
    queue,
    tryOn,
    uploading: tryOn.isCopying || queue.uploads.some(({ problem }) => !problem),
    saveAs(status: 'draft' | 'active') {
      if (queue.uploads.length > 0) toast.error('A picture has not uploaded. Retry or remove it.');
      else {
        void form.setFieldValue('status', status, false);
        setPresses(presses + 1);
      }
    },
  };
}
