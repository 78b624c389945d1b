import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors } from '@/constants/theme';
import { type MediaOptions, useMediaSource } from '@/hooks/ui/use-media-source';
import { useOnline } from '@/hooks/device/use-online';
import { Icon } from './Icon';

type Props = MediaOptions &
  Pick<ImageProps, 'contentFit' | 'onLoad' | 'onError'> & {
    mediaKey?: string | null;
    /** A picture on this device, shown in place of the key's. */
    uri?: string;
    /** Empty when the text beside the picture already says what it shows. */
    label: string;
    style?: StyleProp<ViewStyle>;
  };

export function Picture({
  mediaKey,
  uri,
  label,
  thumbnail,
  personal,
  contentFit = 'cover',
  onLoad,
  onError,
  style,
}: Props) {
  const remote = useMediaSource(mediaKey, { thumbnail, personal });
  const source = uri ? { uri } : remote;
  // A picture that failed is tried again when the connection changes.
  const attempt = `${source?.uri} ${useOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  return (
    <View style={[styles.frame, style]}>
      {source && failedAttempt !== attempt ? (
        <Image
          source={source}
          accessibilityLabel={label}
          accessible={label !== ''}
          contentFit={contentFit}
          contentPosition={contentFit === 'cover' ? 'top' : 'center'}
          cachePolicy={personal || uri ? 'memory' : 'memory-disk'}
          recyclingKey={source.uri}
          onLoad={onLoad}
          onError={(event) => {
            setFailedAttempt(attempt);
            onError?.(event);
          }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size={24} color="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
});
