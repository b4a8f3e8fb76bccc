import {execFileSync} from 'node:child_process';
import {hash} from 'node:crypto';
import {readFileSync, writeFileSync} from 'node:fs';
import {generateWalletCertificates} from '../../dev/server/walletCertificates';
import {parseWalletCredentials} from '../../server/src/platform/walletCredentials';
import {expect, test} from '../support/serverTest';
import {getEventTime} from '../support/testEvent';

const certificates = generateWalletCertificates();

test.use({
  services: {wallet: parseWalletCredentials(certificates, new Date())},
});

async function unpackPass(user) {
  const passPath = test.info().outputPath('ticket.pkpass');
  writeFileSync(passPath, (await user.call('getWalletPass')).base64, 'base64');
  execFileSync('unzip', ['-q', passPath], {cwd: test.info().outputDir});
  return fileName => readFileSync(test.info().outputPath(fileName));
}

test('openssl verifies the signature over the pass’s manifest', async ({
  server,
}) => {
  const readPassFile = await unpackPass(await server.createUser());
  writeFileSync(test.info().outputPath('authority.pem'), certificates.wwdr);

  const command =
    'cms -verify -binary -inform DER -in signature -content manifest.json -CAfile authority.pem -purpose any';
  const manifest = JSON.parse(
    execFileSync('openssl', command.split(' '), {
      cwd: test.info().outputDir,
      stdio: 'pipe',
    }),
  );

  expect(manifest).toMatchObject({
    'pass.json': hash('sha1', readPassFile('pass.json')),
    'icon.png': hash('sha1', readPassFile('icon.png')),
  });
});

test('the pass holds the QR code, the date and the venue', async ({server}) => {
  const user = await server.createUser();

  const pass = JSON.parse((await unpackPass(user))('pass.json'));

  expect(pass).toMatchObject({
    passTypeIdentifier: 'pass.example.foyer',
    barcodes: [{message: user.ticket.qrPayload}],
    locations: [{latitude: 51.5, longitude: -0.1}],
  });
  expect(new Date(pass.relevantDate).toISOString()).toBe(getEventTime('08:00'));
});

test('a key that does not match the certificate is refused at start-up', () => {
  const {signerKey} = generateWalletCertificates();

  expect(() =>
    parseWalletCredentials({...certificates, signerKey}, new Date()),
  ).toThrow('WALLET_KEY_FILE is not the key');
});
