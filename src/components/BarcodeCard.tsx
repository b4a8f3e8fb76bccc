import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {palette, radii, shadows, spacing} from '../constants/theme';
import {Column} from './layout';

type Props = {value: string; label: string; children: ReactNode};

const MAX_CODE_SIZE = 260;

// The QR standard asks for a blank margin of four modules.
const QUIET_ZONE = 36;

export function BarcodeCard({value, label, children}: Props): ReactElement {
  const {width} = useWindowDimensions();
  const size = Math.min(
    MAX_CODE_SIZE,
    width - 2 * (spacing.gutter + QUIET_ZONE),
  );
  return (
    <View style={styles.card}>
      <View accessible role="img" aria-label={label} style={styles.code}>
        <QRCode value={value} size={size} />
      </View>
      <Column gap="small" style={styles.caption}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.qrCard,
    backgroundColor: palette.surface,
    boxShadow: shadows.card,
  },
  code: {alignSelf: 'center', padding: QUIET_ZONE},
  caption: {
    alignItems: 'center',
    padding: spacing.card,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
});
