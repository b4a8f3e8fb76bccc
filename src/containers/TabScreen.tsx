import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {HeaderBand} from '../components/headers';
import {Fill} from '../components/layout';
import {palette} from '../constants/theme';
import {Banners} from './banners/Banners';
import {ConnectionBanner} from './ConnectionBanner';
import {TicketButton} from './TicketButton';

type Props = {title: string; actions?: ReactNode; children: ReactNode};

export function TabScreen({title, actions, children}: Props): ReactElement {
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <HeaderBand
          title={title}
          actions={
            <>
              {actions}
              <TicketButton />
            </>
          }
        />
        <ConnectionBanner />
        <Fill>{children}</Fill>
        <Banners />
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: palette.background},
});
