import type {EncodedFile} from '@foyer/contract';
import Papa from 'papaparse';
import QRCode from 'qrcode';
import sharp from 'sharp';

// Excel reads a CSV file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

export function encodeFile(
  fileName: string,
  contentType: string,
  content: string | Buffer,
): EncodedFile {
  return {
    fileName,
    contentType,
    base64: Buffer.from(content).toString('base64'),
  };
}

/** Formats a CSV file in which a spreadsheet evaluates no cell as a formula. */
export function formatCsv(headers: string[], rows: unknown[][]): string {
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([headers, ...rows], {escapeFormulae: FORMULA_PREFIX})
  );
}

export async function encodeQrImage(
  fileName: string,
  text: string,
): Promise<EncodedFile> {
  // sharp encodes off the main thread, unlike the QR library's own PNG writer.
  const svg = await QRCode.toString(text, {type: 'svg', width: 1024});
  return encodeFile(
    fileName,
    'image/png',
    await sharp(Buffer.from(svg)).png().toBuffer(),
  );
}
