import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {Column, WrapRow} from './layout';

type Props = {title: string; note?: string; children: ReactNode};

export function Section({title, note, children}: Props): ReactElement {
  return (
    <Column>
      <WrapRow style={styles.header}>
        <AppText role="heading" variant="subtitle">
          {title}
        </AppText>
        {note !== undefined && <AppText variant="detail">{note}</AppText>}
      </WrapRow>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({header: {justifyContent: 'space-between'}});
