import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useMediaSource } from '@/hooks/ui/use-media-source';

type Props = Pick<ImageProps, 'tintColor' | 'onLoad' | 'style'> & {
  mediaKey: string;
  label: string;
};

/** Fills its parent. Unlike a list's `Picture`, it shows the old picture until a new one has loaded. */
export function SteadyPicture({ mediaKey, label, style, ...image }: Props) {
  return (
    <Image
      {...image}
      source={useMediaSource(mediaKey)}
      accessibilityLabel={label}
      accessible={label !== ''}
      contentFit="contain"
      cachePolicy="memory"
      draggable={false}
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}
