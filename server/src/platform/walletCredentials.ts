import {createPrivateKey, X509Certificate} from 'node:crypto';

/** PEM text of the Pass Type ID certificate, its key and Apple's WWDR intermediate. */
export type WalletCertificates = {
  signerCert: string;
  signerKey: string;
  signerKeyPassphrase?: string;
  wwdr: string;
};

export type WalletCredentials = {
  certificates: WalletCertificates;
  passTypeIdentifier: string;
  teamIdentifier: string;
};

function readSubjectField(
  certificate: X509Certificate,
  fieldName: string,
): string {
  const line = certificate.subject
    .split('\n')
    .find(candidate => candidate.startsWith(`${fieldName}=`));
  if (!line) {
    throw new Error(
      `WALLET_CERTIFICATE_FILE is not a Pass Type ID certificate: its subject has no ${fieldName}`,
    );
  }
  return line.slice(fieldName.length + 1);
}

/** Validates at start-up, because the signing library accepts certificates that Wallet rejects. */
export function parseWalletCredentials(
  certificates: WalletCertificates,
  now: Date,
): WalletCredentials {
  const certificate = new X509Certificate(certificates.signerCert);
  const privateKey = createPrivateKey({
    key: certificates.signerKey,
    passphrase: certificates.signerKeyPassphrase,
  });
  if (!certificate.checkPrivateKey(privateKey)) {
    throw new Error(
      'WALLET_KEY_FILE is not the key of WALLET_CERTIFICATE_FILE',
    );
  }
  if (!certificate.verify(new X509Certificate(certificates.wwdr).publicKey)) {
    throw new Error(
      'WALLET_WWDR_FILE is not the issuer of WALLET_CERTIFICATE_FILE',
    );
  }
  if (new Date(certificate.validTo) < now) {
    throw new Error(
      `WALLET_CERTIFICATE_FILE expired on ${certificate.validTo}`,
    );
  }
  return {
    certificates,
    passTypeIdentifier: readSubjectField(certificate, 'UID'),
    teamIdentifier: readSubjectField(certificate, 'OU'),
  };
}
