import {Suspense, type ReactElement} from 'react';
import {View} from 'react-native';
import {Camera, CameraType} from 'react-native-camera-kit';
import type {BarcodeCameraProps} from '../context/deviceTypes';

/** The default of 2,000 ms also delays the next, different code. */
const SCAN_THROTTLE_MS = 300;

/** Mount it only with the camera permission: the native view otherwise prompts for it. */
export function BarcodeCamera({
  isTorchOn,
  onRead,
  style,
}: BarcodeCameraProps): ReactElement {
  return (
    <Suspense fallback={<View style={style} />}>
      <Camera
        scanBarcode
        cameraType={CameraType.Back}
        resizeMode="cover"
        scanThrottleDelay={SCAN_THROTTLE_MS}
        torchMode={isTorchOn ? 'on' : 'off'}
        onReadCode={({nativeEvent: {codeStringValue}}) => {
          // A barcode with a binary payload has no string value.
          if (codeStringValue) {
            onRead(codeStringValue);
          }
        }}
        style={style}
      />
    </Suspense>
  );
}
