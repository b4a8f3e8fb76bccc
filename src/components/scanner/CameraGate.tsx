import {type ReactNode, useEffect} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../constants/theme';
import {useServices} from '../../context/services';
import {usePermission} from '../../context/usePermission';
import {AppText} from '../AppText';
import {Button} from '../Button';

/** Asks for the camera, and renders `children` only once it is permitted. */
export function CameraGate({children}: {children: ReactNode}): ReactNode {
  const {permissions} = useServices();
  const {isGranted, requestPermission} = usePermission('camera');

  useEffect(() => {
    void requestPermission();
  }, [requestPermission]);

  if (isGranted !== false) {
    return isGranted && children;
  }
  return (
    <ScrollView contentContainerStyle={styles.guidance}>
      <AppText role="heading" variant="subtitle" color="inverse" align="center">
        Foyer needs the camera to scan
      </AppText>
      <AppText color="scannerSecondary" align="center">
        Open your phone’s settings, allow Camera for Foyer, then come back.
      </AppText>
      <Button
        label="Open phone settings"
        onPress={() => permissions.openSettings()}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  guidance: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.section,
  },
});
