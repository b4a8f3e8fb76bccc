import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Path, Svg} from 'react-native-svg';
import {palette, spacing} from '../constants/theme';

/** Centres `children` over the peach shapes of the launch and sign-in screens. */
export function BlobPage({children}: {children: ReactNode}): ReactElement {
  return (
    <View style={styles.page}>
      <Svg
        aria-hidden
        width={300}
        height={280}
        viewBox="0 0 300 280"
        style={styles.topBlob}>
        <Path
          d="M0 0h262c34 58 6 112-58 128-58 14-62 66-100 104-34 34-78 34-104 14Z"
          fill={palette.peachBlob}
        />
      </Svg>
      <Svg
        aria-hidden
        width={320}
        height={300}
        viewBox="0 0 320 300"
        style={styles.bottomBlob}>
        <Path
          d="M320 300H36c-26-56 8-104 70-116 64-12 62-72 98-118 32-40 86-44 116-22Z"
          fill={palette.peachBlob}
        />
      </Svg>
      <SafeAreaView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: palette.surface},
  fill: {flex: 1},
  topBlob: {position: 'absolute', top: 0, left: 0},
  bottomBlob: {position: 'absolute', bottom: 0, right: 0},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.card,
    padding: spacing.gutter,
  },
});
