import type { Category, Product } from '@ar-clothing/contract';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArchiveButton } from '@/components/catalog/editor/ArchiveButton';
import { PhotosField } from '@/components/catalog/editor/PhotosField';
import { SizeRowsField } from '@/components/catalog/editor/SizeRowsField';
import { TryOnImageField } from '@/components/catalog/editor/TryOnImageField';
import { Button, Field, FormScreen, PickerField, Screen, Unloaded } from '@/components/ui';
import { space } from '@/constants/theme';
import { useCategories } from '@/hooks/catalog/use-catalog';
import { useProductEditor, useProductToEdit } from '@/hooks/listing/use-own-products';
import { useShopConfig } from '@/hooks/app/use-shop-config';
import { type ScreenProps, useAppNavigation } from '@/navigation/routes';
import { toast } from '@/utils/toast';

type EditorProps = { title: string; product?: Product; categories: Category[] };

function Editor({ title, product, categories }: EditorProps) {
  const navigation = useAppNavigation();
  const shopCurrency = useShopConfig()?.currency;
  const currency = product?.currency ?? shopCurrency;
  const wasActive = product?.status === 'active';

  const { form, queue, uploading, saveAs } = useProductEditor(product, (saved) => {
    const status = saved.status === 'active' ? 'active' : 'draft';
    toast.success(status === 'draft' ? 'Draft saved' : wasActive ? 'Changes saved' : 'Published');
    if (status === product?.status) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Products', params: { status } });
  });

  // Leaving waits for a render in which unsaved edits no longer hold the screen.
  const [archived, setArchived] = useState(false);
  useEffect(() => {
    if (!archived) return;
    toast.success('Product archived');
    navigation.goBack();
  }, [archived, navigation]);

  const saveButton = (status: 'draft' | 'active') => ({
    busy: form.isSubmitting && form.values.status === status,
    disabled: uploading || (form.isSubmitting && form.values.status !== status),
    onPress: () => saveAs(status),
    style: styles.half,
  });

  return (
    <FormScreen
      title={title}
      form={form}
      unsaved={!archived && (form.dirty || queue.uploads.length > 0)}
      headerRight={
        product &&
        product.status !== 'archived' && (
          <ArchiveButton productId={product.id} onArchived={() => setArchived(true)} />
        )
      }
      actions={
        <View style={styles.pair}>
          <Button
            variant="outline"
            label={wasActive ? 'Move to drafts' : 'Save draft'}
            {...saveButton('draft')}
          />
          <Button label={wasActive ? 'Save changes' : 'Publish'} {...saveButton('active')} />
        </View>
      }
    >
      <PhotosField queue={queue} />
      <Field name="name" label="Name" />
      <PickerField
        name="categoryId"
        label="Category"
        placeholder="Choose a category"
        options={categories.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <View style={styles.pair}>
        <Field
          name="price"
          label={currency ? `Price (${currency})` : 'Price'}
          inputMode="decimal"
          style={styles.half}
        />
        <Field name="colour" label="Colour" placeholder="Optional" style={styles.half} />
      </View>
      <Field name="description" label="Description" placeholder="Fabric, fit and care" multiline />
      <SizeRowsField />
      <TryOnImageField queue={queue} />
    </FormScreen>
  );
}

function EditorWithCategories(props: Omit<EditorProps, 'categories'>) {
  const categories = useCategories();
  if (categories.data) return <Editor {...props} categories={categories.data} />;
  return (
    <Screen title={props.title}>
      <Unloaded query={categories} />
    </Screen>
  );
}

function ExistingProductEditor({ productId }: { productId: string }) {
  const title = 'Edit product';
  const product = useProductToEdit(productId);
  if (product.data) return <EditorWithCategories title={title} product={product.data} />;
  return (
    <Screen title={title}>
      <Unloaded query={product} />
    </Screen>
  );
}

export function ProductEditorScreen({ route }: ScreenProps<'ProductEditor'>) {
  const productId = route.params?.productId;
  return productId ? (
    <ExistingProductEditor key={productId} productId={productId} />
  ) : (
    <EditorWithCategories title="New product" />
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
