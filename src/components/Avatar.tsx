import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Svg, Text as SvgText} from 'react-native-svg';
import {palette} from '../constants/theme';
import {getInitials} from '../utils/text';
import {MediaImage} from './MediaImage';

type Props = {
  name: string;
  photoKey: string | null;
  size?: number;
  isLogo?: boolean;
};

/** Shows initials until the photo, if there is one, has loaded over them. */
export function Avatar({
  name,
  photoKey,
  size = 44,
  isLogo = false,
}: Props): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {width: size, height: size, borderRadius: size / (isLogo ? 5 : 2)},
      ]}>
      <Svg width="100%" height="100%" viewBox="0 0 40 40">
        <SvgText
          x={20}
          y={25}
          textAnchor="middle"
          fontFamily="sans-serif"
          fontSize={15}
          fontWeight="600"
          fill={palette.brandText}>
          {getInitials(name)}
        </SvgText>
      </Svg>
      {photoKey !== null && (
        <View
          style={[StyleSheet.absoluteFill, isLogo && styles.logoBackground]}>
          <MediaImage
            mediaKey={photoKey}
            resizeMode={isLogo ? 'contain' : 'cover'}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', backgroundColor: palette.peachChip},
  logoBackground: {backgroundColor: palette.surface},
});
