import type {ReactElement} from 'react';
import {Modal} from 'react-native';
import type {ModalProps} from 'react-native';
import {useDeclareBusy} from '../context/busy';

/** A transparent modal that covers the whole window in any orientation. */
export function Overlay(
  props: ModalProps & {'aria-label': string},
): ReactElement {
  useDeclareBusy();
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}
    />
  );
}
