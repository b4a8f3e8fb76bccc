import {range} from 'es-toolkit';
import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '../constants/theme';

type Props = ViewProps & {gap?: keyof typeof spacing};

type ColumnsProps = {
  count: number;
  gap?: keyof typeof spacing;
  children: ReactNode;
};

export function Column({
  gap = 'gap',
  style,
  ...viewProps
}: Props): ReactElement {
  return <View style={[{gap: spacing[gap]}, style]} {...viewProps} />;
}

export function Row({gap = 'gap', style, ...viewProps}: Props): ReactElement {
  return (
    <View style={[styles.row, {gap: spacing[gap]}, style]} {...viewProps} />
  );
}

/** A row that continues on the next line when its children do not fit. */
export function WrapRow({
  gap = 'small',
  style,
  ...viewProps
}: Props): ReactElement {
  return <Row gap={gap} style={[styles.wrap, style]} {...viewProps} />;
}

/** Takes the remaining space of its parent. */
export function Fill({style, ...viewProps}: ViewProps): ReactElement {
  return <View style={[styles.fill, style]} {...viewProps} />;
}

/** Equal columns. A child that large text makes wider than its column moves to the next line. */
export function Columns({
  count,
  gap = 'small',
  children,
}: ColumnsProps): ReactElement {
  const padding = spacing[gap] / 2;
  // Just under an exact share, so that rounding cannot wrap the last column.
  const minWidth = `${99.9 / count}%` as const;
  const cells = Children.toArray(children).filter(Boolean);
  const spacerCount = (count - (cells.length % count)) % count;
  return (
    <View style={[styles.columns, {margin: -padding}]}>
      {Children.map(cells, cell => (
        <View style={[styles.cell, {minWidth, padding}]}>{cell}</View>
      ))}
      {count > 2 &&
        range(spacerCount).map(index => (
          <View key={index} style={[styles.cell, {minWidth}]} />
        ))}
    </View>
  );
}

export function ButtonRow({children}: {children: ReactNode}): ReactElement {
  return <Columns count={2}>{children}</Columns>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  fill: {flex: 1},
  columns: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {flexGrow: 1, maxWidth: '100%'},
});
