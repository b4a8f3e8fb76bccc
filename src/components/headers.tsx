import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout, palette, radii, spacing} from '../constants/theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Fill, Row} from './layout';

type Props = {title: string; actions?: ReactNode};

export function HeaderBand({title, actions}: Props): ReactElement {
  const {top} = useSafeAreaInsets();
  return (
    <Row gap="tiny" style={[styles.band, {paddingTop: top + spacing.gap}]}>
      <Fill>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {title}
        </AppText>
      </Fill>
      {actions}
    </Row>
  );
}

export function HeaderBar({
  title,
  actions,
  onBack,
}: Props & {onBack?: () => void}): ReactElement {
  const {top} = useSafeAreaInsets();
  return (
    <Row gap="tiny" style={[styles.bar, {paddingTop: top + spacing.small}]}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon={ChevronLeftIcon}
            label="Back"
            variant="outlined"
            onPress={onBack}
          />
        )}
      </View>
      <AppText
        role="heading"
        variant="subtitle"
        align="center"
        numberOfLines={2}
        style={styles.title}>
        {title}
      </AppText>
      <View style={actions ? styles.side : styles.spacer}>{actions}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  band: {
    paddingLeft: spacing.gutter,
    paddingRight: spacing.card,
    paddingBottom: spacing.gap,
    borderBottomLeftRadius: radii.band,
    borderBottomRightRadius: radii.band,
    backgroundColor: palette.brand,
  },
  bar: {
    paddingHorizontal: spacing.small,
    paddingBottom: spacing.small,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
    backgroundColor: palette.surface,
  },
  side: {minWidth: layout.minTouchSize},
  title: {flexGrow: 1, flexShrink: 1},
  // Centres the title, and gives way first when the title needs the room.
  spacer: {width: layout.minTouchSize, flexShrink: 1e6},
});
