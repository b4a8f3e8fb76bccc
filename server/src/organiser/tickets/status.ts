import {InputError} from '../diagnostics';
import {getKeywordKey} from '../input/text';
import {quoteText} from '../report';
import type {Seller} from './sellers';

export const statusFields = ['status', 'payment'] as const;

function createKeywordSet(keywords: string): Set<string> {
  return new Set(keywords.split(',').map(getKeywordKey));
}

const validStatuses = createKeywordSet(`
  valid, active, approved, attending, checked in, checked out, complete,
  completed, confirmed, free, going, issued, paid, registered, yes, true`);

const voidStatuses = createKeywordSet(`
  cancelled, canceled, awaiting payment, blocked, declined, deleted, expired,
  invited, not attending, not paid, pending, pending approval, refunded,
  rejected, revoked, transferred, unpaid, void, voided, waitlist, waitlisted,
  no, false`);

const unsetFlags = new Set(['', 'no', 'n', 'false', '0']);

function isValidStatus(status: string, {onlyValidStatus}: Seller): boolean {
  const key = getKeywordKey(status);
  if (onlyValidStatus) {
    return key === onlyValidStatus;
  }
  // Either guess does harm: one admits an unpaid guest, the other cancels a guest's meetings.
  if (!validStatuses.has(key) && !voidStatuses.has(key)) {
    throw new InputError(
      `The status ${quoteText(status)} is unknown. Change it to "valid" or "cancelled".`,
    );
  }
  return validStatuses.has(key);
}

/** Says why a row is not a valid ticket, or returns undefined if it is one. */
export function findVoidReason(
  voidFlag: string,
  statuses: string[],
  seller: Seller,
): string | undefined {
  if (!unsetFlags.has(getKeywordKey(voidFlag))) {
    return 'marked void or blocked';
  }
  const voidStatus = statuses.find(status => !isValidStatus(status, seller));
  return voidStatus === undefined
    ? undefined
    : `status ${quoteText(voidStatus)}`;
}
