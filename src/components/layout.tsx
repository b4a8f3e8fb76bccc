import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '../constants/theme';

type Props = ViewProps & {gap?: keyof typeof spacing};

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

/** Shares one line between buttons, and stacks them when large text needs more room. */
export function ButtonRow({children}: {children: ReactNode}): ReactElement {
  return (
    <WrapRow>
      {Children.map(
        children,
        child => child && <View style={styles.buttonCell}>{child}</View>,
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  fill: {flex: 1},
  buttonCell: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
});
