import type {LucideIcon} from 'lucide-react-native';
import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii} from '../constants/theme';
import {AppText} from './AppText';
import {Card} from './Card';
import {IconWell} from './IconWell';
import {Columns, Row} from './layout';

type TileProps = {
  icon: LucideIcon;
  label: string;
  count?: number;
  isSelected?: boolean;
  onPress: () => void;
};

const THREE_COLUMN_MIN_WIDTH = 560;

/** Two columns on a phone, three when wide, and one when large text needs the room. */
export function TileGroup({children}: {children: ReactNode}): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Columns count={width > THREE_COLUMN_MIN_WIDTH ? 3 : 2} gap="gap">
        {children}
      </Columns>
    </View>
  );
}

export function Tile({
  icon,
  label,
  count,
  isSelected,
  onPress,
}: TileProps): ReactElement {
  return (
    <Card isHighlighted={isSelected} onPress={onPress} style={styles.tile}>
      <Row style={styles.header}>
        <IconWell icon={icon} />
        {count !== undefined && <AppText variant="title">{count}</AppText>}
      </Row>
      <AppText variant="label">{label}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, borderRadius: radii.button},
  header: {justifyContent: 'space-between'},
});
