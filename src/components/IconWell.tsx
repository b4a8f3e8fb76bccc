import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette} from '../constants/theme';

type Props = {icon: LucideIcon; size?: number};

export function IconWell({icon: Icon, size = 40}: Props): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.well,
        {width: size, height: size, borderRadius: size * 0.3},
      ]}>
      <Icon size={size * 0.55} color={palette.brandIcon} strokeWidth={1.8} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.peachWell,
  },
});
