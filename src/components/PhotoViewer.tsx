import XIcon from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {palette, spacing} from '../constants/theme';
import {IconButton} from './IconButton';
import {MediaImage} from './MediaImage';
import {Overlay} from './Overlay';

type Props = {mediaKey: string; onClose: () => void};

export function PhotoViewer({mediaKey, onClose}: Props): ReactElement {
  const {top} = useSafeAreaInsets();
  return (
    <Overlay aria-label="Photo" onRequestClose={onClose}>
      <View style={styles.viewer}>
        <MediaImage mediaKey={mediaKey} resizeMode="contain" />
        <View style={StyleSheet.absoluteFill}>
          <MediaImage mediaKey={mediaKey} size="full" resizeMode="contain" />
        </View>
        <View style={[styles.close, {top: top + spacing.small}]}>
          <IconButton
            icon={XIcon}
            label="Close photo"
            variant="onDark"
            onPress={onClose}
          />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: palette.scannerGround},
  close: {position: 'absolute', right: spacing.small},
});
