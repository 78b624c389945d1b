import { formatMoney } from '@ar-clothing/contract';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Picture, Sheet, Text } from '@/components/ui';
import { colors, PHOTO_ASPECT, space } from '@/constants/theme';
import { useShareCard } from '@/hooks/tryOn/use-share-card';
import type { Piece } from '@/utils/tryOn/looks';

type Props = { resultKey: string; pieces: Piece[]; onClose: () => void };

const priceOf = ({ product }: Piece) =>
  product && formatMoney(product.priceMinor, product.currency);

/** Shows the picture as it will leave the phone, with its names and prices. Mount it to open it. */
export function SharingSheet({ resultKey, pieces, onClose }: Props) {
  const card = useRef<View>(null);
  const [aspect, setAspect] = useState<number>();
  const [isUnloaded, setUnloaded] = useState(false);
  const share = useShareCard(card);
  const words = pieces
    .map((piece) => [piece.name, priceOf(piece)].filter(Boolean).join(', '))
    .join('\n');
  const hasFailed = share.isError || (isUnloaded && !aspect);

  return (
    <Sheet visible title="Share this look" onClose={onClose}>
      <View style={styles.edge}>
        <View ref={card} collapsable={false} style={styles.card}>
          <Picture
            personal
            mediaKey={resultKey}
            label="The picture to share"
            onLoad={({ source }) => setAspect(source.width / source.height)}
            onError={() => setUnloaded(true)}
            style={{ aspectRatio: aspect ?? PHOTO_ASPECT }}
          />
          <View style={styles.caption}>
            {pieces.map((piece) => (
              <View key={piece.id} style={styles.line}>
                <Text variant="strong" color="heading" style={styles.name}>
                  {piece.name}
                </Text>
                <Text variant="strong" color="accent">
                  {priceOf(piece)}
                </Text>
              </View>
            ))}
            <Text variant="caption" color="muted">
              Try-on preview · Ar Clothing
            </Text>
          </View>
        </View>
      </View>
      <Notice
        message={
          hasFailed ? "The picture couldn't be shared. Close this and try again." : undefined
        }
      />
      <Button
        icon="share-outline"
        label="Share picture"
        busy={share.isPending}
        disabled={!aspect}
        onPress={() => share.mutate(words, { onSuccess: onClose })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  edge: { alignSelf: 'center', borderWidth: 1, borderColor: colors.border },
  card: { width: 280, backgroundColor: colors.card },
  caption: { padding: space.md, gap: 2 },
  line: { flexDirection: 'row', gap: space.sm },
  name: { flex: 1 },
});
