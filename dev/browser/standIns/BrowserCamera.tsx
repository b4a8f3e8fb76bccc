import {noop} from 'es-toolkit';
import jsQR from 'jsqr';
import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {BarcodeCameraProps} from '../../../src/context/deviceTypes';
import type {SampleCode} from '../../panelTypes';
import {callPanelApi} from '../panelClient';
import {drawImageFile} from './photoPicker';

const controlStyle = {
  width: '100%',
  minHeight: 48,
  font: '14px system-ui',
  color: 'white',
  colorScheme: 'dark',
};

/** Reads a sample code from a list, or decodes a QR code in an image file. */
export function BrowserCamera({
  onRead,
  style,
}: BarcodeCameraProps): ReactElement {
  const [codes, setCodes] = useState<SampleCode[]>([]);
  useEffect(() => {
    callPanelApi<SampleCode[]>('codes').then(setCodes, noop);
  }, []);

  async function decodeFile(input: HTMLInputElement): Promise<void> {
    const context = await drawImageFile(input.files?.[0] as File);
    const {data, width, height} = context.getImageData(
      0,
      0,
      context.canvas.width,
      context.canvas.height,
    );
    const code = jsQR(data, width, height);
    input.value = '';
    input.setCustomValidity(code ? '' : 'No QR code was found in that image.');
    if (input.reportValidity() && code) {
      onRead(code.data);
    }
  }

  return (
    <View style={[style, styles.camera]}>
      <View style={styles.controls}>
        <select
          aria-label="Sample code"
          value=""
          onChange={event => onRead(event.target.value)}
          style={controlStyle}>
          <option value="">Scan a sample code…</option>
          {codes.map(({label, value}) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
        <input
          aria-label="Image to decode"
          type="file"
          accept="image/*"
          onChange={event => decodeFile(event.target)}
          style={controlStyle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  camera: {alignItems: 'center', justifyContent: 'center'},
  controls: {width: 200, gap: 12},
});
