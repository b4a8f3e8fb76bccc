const EXPONENT_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
const FORMATTED_INTEGER = /^(\d{1,3}(?:[,. ']\d{3})+|\d+)(?:[.,]00?)?$/;

/** True for a long number that a spreadsheet has cut to a value such as 9.12346E+24. */
export function isRoundedNumber(text: string): boolean {
  return EXPONENT_NOTATION.test(text);
}

/** Undoes a spreadsheet's formatting of a numeric id or barcode: "91,000.0" becomes "91000". */
export function removeNumberFormatting(text: string): string {
  return text.match(FORMATTED_INTEGER)?.[1]?.replace(/\D/g, '') ?? text;
}
