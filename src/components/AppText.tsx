import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text, type TextProps} from 'react-native';
import {
  palette,
  typeScale,
  type ColorName,
  type TextVariant,
} from '../constants/theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

const defaultColors: Record<TextVariant, ColorName> = {
  display: 'heading',
  headline: 'heading',
  title: 'heading',
  subtitle: 'heading',
  strong: 'heading',
  body: 'body',
  label: 'heading',
  detail: 'secondary',
  caption: 'secondary',
};

export function AppText({
  variant = 'body',
  color = defaultColors[variant],
  align = 'left',
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <Text
      style={[
        styles.text,
        typeScale[variant],
        {color: palette[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({text: {maxWidth: '100%'}});
