import type { Category, EditableProduct } from '@ar-clothing/contract';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArchiveButton } from '@/components/catalog/editor/ArchiveButton';
import { NoTryOnSheet } from '@/components/catalog/editor/NoTryOnSheet';
import { PhotosField } from '@/components/catalog/editor/PhotosField';
import { SizeRowsField } from '@/components/catalog/editor/SizeRowsField';
import { TryOnImageField } from '@/components/catalog/editor/TryOnImageField';
import { Button, Field, FormScreen, Notice, PickerField, Screen, Unloaded } from '@/components/ui';
import { space } from '@/constants/theme';
import { useCategories } from '@/hooks/catalog/use-catalog';
import { useArchiveProduct, useProductToEdit } from '@/hooks/listing/use-own-products';
import { useProductEditor } from '@/hooks/listing/use-product-editor';
import { useShopConfig } from '@/hooks/app/use-shop-config';
import { type ScreenProps, useAppNavigation } from '@/navigation/routes';
import { toast } from '@/utils/toast';

type EditorProps = { title: string; product?: EditableProduct; categories: Category[] };

const SAVED_AS = { active: 'Published', draft: 'Draft saved', archived: 'Changes saved' };

/** A product may stay in a category that is no longer offered. */
function categoryOptions(categories: Category[], product?: EditableProduct) {
  const options = categories.map(({ id, name }) => ({ value: id, label: name }));
  const isOffered = !product || categories.some(({ id }) => id === product.categoryId);
  return isOffered
    ? options
    : [{ value: product.categoryId, label: 'Its present category' }, ...options];
}

function Editor({ title, product, categories }: EditorProps) {
  const navigation = useAppNavigation();
  const shopCurrency = useShopConfig()?.currency;
  const currency = product?.currency ?? shopCurrency;
  const wasActive = product?.status === 'active';

  const editor = useProductEditor(product, categories, ({ status }) => {
    toast.success(wasActive && status !== 'draft' ? 'Changes saved' : SAVED_AS[status]);
    if (status === product?.status) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Products', params: { status } });
  });
  const { form, queue, tryOn, uploading, saveAs } = editor;
  const archive = useArchiveProduct();

  const [askingAboutTryOn, setAskingAboutTryOn] = useState(false);
  const isTryOnOff = ['doubtful', 'unusable'].includes(tryOn.verdict.state);
  const goesOnSaleWithout =
    isTryOnOff && (!wasActive || form.values.tryOn !== form.initialValues.tryOn);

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
    onPress: () =>
      status === 'active' && goesOnSaleWithout ? setAskingAboutTryOn(true) : saveAs(status),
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
          <ArchiveButton
            productId={product.id}
            archive={archive}
            onArchived={() => setArchived(true)}
          />
        )
      }
      actions={
        <View style={styles.pair}>
          <Button
            variant="outline"
            label={wasActive ? 'Move to drafts' : 'Save draft'}
            {...saveButton('draft')}
          />
          {!product?.takenDownReason && (
            <Button label={wasActive ? 'Save changes' : 'Publish'} {...saveButton('active')} />
          )}
        </View>
      }
    >
      {product?.takenDownReason && <Notice message={`Taken down: ${product.takenDownReason}`} />}
      <PhotosField
        queue={queue}
        onUseForTryOn={tryOn.imageKey || uploading ? undefined : tryOn.beginFromPhoto}
      />
      <Field name="name" label="Name" />
      <PickerField
        name="categoryId"
        label="Category"
        placeholder="Choose a category"
        options={categoryOptions(categories, product)}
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
      <TryOnImageField queue={queue} image={tryOn} />
      <NoTryOnSheet
        visible={askingAboutTryOn}
        reason={tryOn.verdict.message}
        onCheck={tryOn.check}
        onPublish={() => saveAs('active')}
        onClose={() => setAskingAboutTryOn(false)}
      />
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
