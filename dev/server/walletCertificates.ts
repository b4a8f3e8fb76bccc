import {generateKeyPairSync} from 'node:crypto';
import {addYears, subDays} from 'date-fns';
import forge from 'node-forge';
import type {WalletCertificates} from '../../server/src/platform/walletCredentials';

const USER_ID_OID = '0.9.2342.19200300.100.1.1';

type Identity = {
  certificate: forge.pki.Certificate;
  privateKey: forge.pki.rsa.PrivateKey;
};

function createIdentity(
  subject: forge.pki.CertificateField[],
  issuer?: Identity,
): Identity {
  const keyPem = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  }).privateKey.export({type: 'pkcs1', format: 'pem'});
  const privateKey = forge.pki.privateKeyFromPem(keyPem.toString());
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.setRsaPublicKey(privateKey.n, privateKey.e);
  certificate.serialNumber = issuer ? '02' : '01';
  certificate.validity.notBefore = subDays(new Date(), 1);
  certificate.validity.notAfter = addYears(new Date(), 1);
  certificate.setSubject(subject);
  certificate.setIssuer(issuer?.certificate.subject.attributes ?? subject);
  certificate.setExtensions([{name: 'basicConstraints', cA: !issuer}]);
  certificate.sign(issuer?.privateKey ?? privateKey, forge.md.sha256.create());
  return {certificate, privateKey};
}

/** Generates a throw-away authority and pass certificate. Signing works; a real Wallet rejects the pass. */
export function generateWalletCertificates(): WalletCertificates {
  const authority = createIdentity([
    {shortName: 'CN', value: 'Foyer development authority'},
  ]);
  const signer = createIdentity(
    [
      {type: USER_ID_OID, value: 'pass.example.foyer'},
      {shortName: 'OU', value: 'EXAMPLE123'},
      {shortName: 'CN', value: 'Foyer development pass'},
    ],
    authority,
  );
  return {
    wwdr: forge.pki.certificateToPem(authority.certificate),
    signerCert: forge.pki.certificateToPem(signer.certificate),
    signerKey: forge.pki.privateKeyToPem(signer.privateKey),
  };
}
