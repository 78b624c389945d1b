import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typography } from '@/constants/theme';

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: keyof typeof colors;
  centered?: boolean;
};

export function Text({ variant = 'body', color = 'text', centered, style, ...rest }: Props) {
  return (
    <NativeText
      {...rest}
      style={[
        typography[variant],
        { color: colors[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
