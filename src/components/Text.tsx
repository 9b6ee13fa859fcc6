import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  type TextVariant,
  typography,
  useTheme,
} from '@/theme';

export type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Uses fixed-width digits, for figures that change. */
  tabular?: boolean;
};

// Large styles scale less than body text, as they do in the platforms' own type ramps.
const MAX_FONT_SCALE: Record<TextVariant, number> = {
  display: 1.25,
  headline: 1.4,
  title: 1.6,
  heading: 1.8,
  body: 2,
  label: 2,
  badge: 1.5,
};

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant]}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
