import {readFileSync} from 'node:fs';
import {NativeModules} from 'react-native';
import {androidApplicationId} from '../../../app.json';
import {wallet} from '../../../src/device/wallet';
import {describeOn} from '../support/platforms';

const PASS_BASE64 = 'UEsDBA==';
const passKit = {canAddPasses: jest.fn(async () => true), addPass: jest.fn()};
NativeModules.RNPassKit = passKit;

test('reports a presented pass', async () => {
  expect(await wallet.addPass(PASS_BASE64)).toBe('presented');
});

test('reports a device without a wallet app', async () => {
  passKit.canAddPasses.mockResolvedValueOnce(false);
  expect(await wallet.addPass(PASS_BASE64)).toBe('unavailable');
  expect(passKit.addPass).not.toHaveBeenCalled();
});

test('rejects when the system refuses the pass', async () => {
  passKit.addPass.mockRejectedValueOnce(new Error('Failed to create pass.'));
  await expect(wallet.addPass(PASS_BASE64)).rejects.toThrow(
    'Failed to create pass.',
  );
});

describeOn('ios', () => {
  test('passes exactly one argument', async () => {
    await wallet.addPass(PASS_BASE64);
    expect(passKit.addPass.mock.lastCall).toStrictEqual([PASS_BASE64]);
  });
});

describeOn('android', () => {
  test('names a file provider that the manifest declares', async () => {
    const manifest = readFileSync(
      'android/app/src/main/AndroidManifest.xml',
      'utf8',
    ).replaceAll('${applicationId}', androidApplicationId);
    await wallet.addPass(PASS_BASE64);
    const [, authority] = passKit.addPass.mock.lastCall;
    expect(manifest).toContain(`android:authorities="${authority}"`);
  });
});
