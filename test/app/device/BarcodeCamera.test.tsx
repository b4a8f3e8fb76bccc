import {fireEvent, render, screen} from '@testing-library/react-native';
import {BarcodeCamera} from '../../../src/device/BarcodeCamera';

// The library exports `Camera` through React.lazy, and so does this mock.
jest.mock('react-native-camera-kit', () => {
  const {lazy} = require('react');
  const {View} = require('react-native');
  return {
    CameraType: {Back: 'back'},
    Camera: lazy(async () => ({
      default: props => <View testID="camera" {...props} />,
    })),
  };
});

const onRead = jest.fn();

function renderCamera(isTorchOn = false) {
  render(<BarcodeCamera isTorchOn={isTorchOn} onRead={onRead} />);
  return screen.findByTestId('camera');
}

test('reports the value of a barcode', async () => {
  fireEvent(await renderCamera(), 'readCode', {
    nativeEvent: {codeStringValue: 'ticket'},
  });
  expect(onRead).toHaveBeenCalledWith('ticket');
});

test('ignores a barcode without a string value', async () => {
  fireEvent(await renderCamera(), 'readCode', {
    nativeEvent: {codeStringValue: null},
  });
  expect(onRead).not.toHaveBeenCalled();
});

test('turns the torch on', async () => {
  expect(await renderCamera(true)).toHaveProp('torchMode', 'on');
});
