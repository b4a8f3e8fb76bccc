import {useIsFocused} from '@react-navigation/native';
import {noop} from 'es-toolkit';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import FlashlightIcon from 'lucide-react-native/icons/flashlight';
import {type ReactElement, type ReactNode, useState} from 'react';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Path, Svg} from 'react-native-svg';
import {layout, palette, radii, spacing} from '../../constants/theme';
import {useDeclareBusy} from '../../context/busy';
import {useServices} from '../../context/services';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Fill, Row} from '../layout';
import {CameraGate} from './CameraGate';
import {type ScanHandler, useScanLatch} from './useScanLatch';
import {VerdictPanel} from './VerdictPanel';

type Props = {
  title: string;
  hint: string;
  /** Set while a sheet covers the scanner, where a verdict would go unseen. */
  isPaused?: boolean;
  onScan: ScanHandler;
  onClose: () => void;
  /** Further controls for the result sheet. */
  children?: ReactNode;
};

export function Scanner({
  title,
  hint,
  isPaused,
  onScan,
  onClose,
  children,
}: Props): ReactElement {
  const {BarcodeCamera} = useServices();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const {verdict, isChecking, handleRead, clearVerdict} = useScanLatch(onScan);
  const isFocused = useIsFocused();
  useDeclareBusy();

  return (
    <SafeAreaView style={styles.scanner}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Row style={styles.header}>
        <IconButton
          icon={ChevronLeftIcon}
          label="Back"
          variant="onDark"
          onPress={onClose}
        />
        <Fill>
          <AppText
            role="heading"
            variant="subtitle"
            color="inverse"
            align="center">
            {title}
          </AppText>
        </Fill>
        <IconButton
          icon={FlashlightIcon}
          label="Torch"
          variant={isTorchOn ? 'filled' : 'onDark'}
          isChecked={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
      <Fill>
        <CameraGate>
          {isFocused && (
            <BarcodeCamera
              isTorchOn={isTorchOn}
              onRead={isPaused ? noop : handleRead}
              style={StyleSheet.absoluteFill}
            />
          )}
          <View aria-hidden style={styles.frame}>
            <Svg width="80%" height="80%" viewBox="0 0 100 100">
              <Path
                d="M2 20V8a6 6 0 0 1 6-6h12M80 2h12a6 6 0 0 1 6 6v12M98 80v12a6 6 0 0 1-6 6H80M20 98H8a6 6 0 0 1-6-6V80"
                fill="none"
                stroke={palette.brand}
                strokeWidth={1.6}
                strokeLinecap="round"
              />
            </Svg>
          </View>
        </CameraGate>
      </Fill>
      <ScrollView
        tabIndex={0}
        style={styles.sheet}
        contentContainerStyle={styles.sheetContent}>
        <View role="status" aria-live="assertive" style={styles.result}>
          {verdict && !isChecking ? (
            <VerdictPanel verdict={verdict} onActionTaken={clearVerdict} />
          ) : (
            <AppText color="scannerSecondary" align="center">
              {isChecking ? 'Checking…' : hint}
            </AppText>
          )}
        </View>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  scanner: {flex: 1, backgroundColor: palette.scannerGround},
  header: {padding: spacing.small},
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  sheet: {
    flexGrow: 0,
    maxHeight: '55%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.scannerSheet,
  },
  sheetContent: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.maxContentWidth,
    gap: spacing.gap,
    padding: spacing.gutter,
  },
  result: {minHeight: 96, justifyContent: 'center'},
});
