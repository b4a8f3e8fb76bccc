import {
  errorCatalogue,
  QR_PAYLOAD_PREFIX,
  type RequestOf,
  type ResponseOf,
} from '@foyer/contract';
import type {Failure} from '../api/failure';
import {useTicketState} from '../api/tickets';
import type {ScanHandler, Verdict} from '../components/scanner/useScanLatch';
import {useAppDispatch} from '../store/hooks';
import {submitWrite} from '../sync/submitWrite';

type TicketScanEndpoint = 'createConnection' | 'scanVisitor';

const refusalTitles: Record<string, string> = {
  own_ticket: 'Your own ticket',
  ticket_revoked: 'Ticket not valid',
  unknown_ticket: 'Not a Foyer ticket',
};

function describeRefusal({
  code,
  message,
}: Pick<Failure, 'code' | 'message'>): Verdict {
  return {
    tone: code === 'own_ticket' ? 'warning' : 'danger',
    title: refusalTitles[code] ?? 'Not added',
    detail: message,
  };
}

/** Returns a scan handler that submits another person's ticket through the outbox. */
export function useTicketScan<Name extends TicketScanEndpoint>(
  name: Name,
  describeSuccess: (response: ResponseOf<Name>) => Verdict,
): ScanHandler {
  const dispatch = useAppDispatch();
  const ownPayload = useTicketState().data?.qrPayload;

  return async qrPayload => {
    if (qrPayload === ownPayload || !qrPayload.startsWith(QR_PAYLOAD_PREFIX)) {
      const code = qrPayload === ownPayload ? 'own_ticket' : 'unknown_ticket';
      return describeRefusal({code, message: errorCatalogue[code].message});
    }
    const result = await dispatch(
      submitWrite(name, {qrPayload} as RequestOf<Name>),
    );
    if (!result) {
      return {
        tone: 'warning',
        title: 'Scan saved',
        detail: 'It will be completed as soon as you are online.',
      };
    }
    return result.error
      ? describeRefusal(result.error)
      : describeSuccess(result.data);
  };
}
