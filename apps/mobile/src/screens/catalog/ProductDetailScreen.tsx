import { formatMoney, type Product } from '@ar-clothing/contract';
import { useRef } from 'react';
import { type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { PhotoCarousel } from '@/components/catalog/PhotoCarousel';
import { SizeChooser } from '@/components/catalog/SizeChooser';
import { WishlistHeart } from '@/components/catalog/WishlistHeart';
import {
  AmountRow,
  Button,
  Surface,
  BlankState,
  Icon,
  Screen,
  Skeleton,
  Text,
  Unloaded,
} from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { useAddToCart } from '@/hooks/cart/use-cart';
import { useProduct } from '@/hooks/catalog/use-catalog';
import { useWishlist } from '@/hooks/catalog/use-wishlist';
import { useOnline } from '@/hooks/device/use-online';
import { useRefetchOnFocus } from '@/hooks/ui/use-refetch-on-focus';
import { type ScreenProps, useAppNavigation } from '@/navigation/routes';
import { hasCode } from '@/utils/errors';
import { stockLabel } from '@/utils/stock';

const TITLE = 'Product';

function TryOnButtons({ productId }: { productId: string }) {
  const navigation = useAppNavigation();
  const online = useOnline();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForIcons = width / fontScale >= 360;
  return (
    <View style={styles.pair}>
      <Button
        variant="outline"
        icon={hasRoomForIcons ? 'sparkles-outline' : undefined}
        label="Try on photo"
        disabled={!online}
        onPress={() => navigation.navigate('PhotoTryOn', { productId })}
        style={styles.fill}
      />
      <Button
        variant="outline"
        icon={hasRoomForIcons ? 'videocam-outline' : undefined}
        label="Try on live"
        disabled={!online}
        onPress={() => navigation.navigate('LiveTryOn', { productId })}
        style={styles.fill}
      />
    </View>
  );
}

function ProductDetail({ product }: { product: Product }) {
  const { add, busy, size } = useAddToCart(product);
  const { heartOf } = useWishlist();
  const scroller = useRef<ScrollView>(null);
  const bodyTop = useRef(0);
  const showSizes = () => scroller.current?.scrollTo({ y: bodyTop.current });
  const pictures = new Set([...product.photoKeys, product.coverKey ?? []].flat());
  return (
    <Screen
      title={TITLE}
      padded={false}
      headerRight={<WishlistHeart {...heartOf(product)} />}
      scrollRef={scroller}
      footer={
        <>
          {product.tryOnImageUrl !== null && <TryOnButtons productId={product.id} />}
          <Button label="Add to cart" busy={busy} onPress={() => add(showSizes)} />
        </>
      }
    >
      <PhotoCarousel mediaKeys={[...pictures]} name={product.name} />
      <View
        style={styles.body}
        onLayout={({ nativeEvent }) => {
          bodyTop.current = nativeEvent.layout.y;
        }}
      >
        <View style={styles.summary}>
          <View style={styles.shop}>
            <Icon name="storefront-outline" size={14} color="muted" />
            <Text variant="label" color="muted" numberOfLines={1} style={styles.fill}>
              {product.shopName}
            </Text>
          </View>
          <Text role="heading" variant="title" color="heading">
            {product.name}
          </Text>
          <Text variant="heading" color="accent">
            {formatMoney(product.priceMinor, product.currency)}
          </Text>
        </View>
        <SizeChooser {...size} />
        <Surface title="Details">
          {!!product.description && <Text color="body">{product.description}</Text>}
          {!!product.colour && <AmountRow label="Colour" amount={product.colour} />}
          {size.variants.map(({ id, size, stock }) => (
            <AmountRow key={id} label={`Size ${size}`} amount={stockLabel(stock)} />
          ))}
        </Surface>
      </View>
    </Screen>
  );
}

export function ProductDetailScreen({ navigation, route }: ScreenProps<'ProductDetail'>) {
  const product = useProduct(route.params.productId);
  useRefetchOnFocus(product.refetch);
  const withdrawn = hasCode(product.error, 'not_found');
  if (product.data && !withdrawn)
    return <ProductDetail key={product.data.id} product={product.data} />;
  return (
    <Screen title={TITLE}>
      {withdrawn ? (
        <BlankState
          icon="shirt-outline"
          title="No longer available"
          message="This product has been taken off sale."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      ) : (
        <Unloaded
          query={product}
          skeleton={
            <View style={styles.skeleton}>
              <Skeleton style={styles.pictureSkeleton} />
              <Skeleton />
              <Skeleton style={styles.priceSkeleton} />
            </View>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.lg, gap: space.lg },
  summary: { gap: space.xs },
  shop: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  pair: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
  skeleton: { gap: space.lg },
  pictureSkeleton: { height: 380, borderRadius: radius.photo },
  priceSkeleton: { width: '40%' },
});
