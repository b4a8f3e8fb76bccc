import {formatUkDay, parseUkTime} from '@foyer/contract';
import {useIsFocused} from '@react-navigation/native';
import {noop} from 'es-toolkit';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import CheckIcon from 'lucide-react-native/icons/check';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import ScanLineIcon from 'lucide-react-native/icons/scan-line';
import TicketIcon from 'lucide-react-native/icons/ticket';
import {type ReactElement, useEffect} from 'react';
import {useAgendaState} from '../../api/agenda';
import {useTicketState} from '../../api/tickets';
import {AppText} from '../../components/AppText';
import {BarcodeCard} from '../../components/BarcodeCard';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {DetailRow} from '../../components/DetailRow';
import {WrapRow} from '../../components/layout';
import {ScrollBody} from '../../components/ScrollBody';
import {QueryView} from '../../containers/QueryView';
import {StackScreen} from '../../containers/StackScreen';
import {useServices} from '../../context/services';
import {useRefresh} from '../../store/hooks';
import {useAppState} from '../../utils/appState';
import {WalletButton} from './WalletButton';

function useFullBrightness(): void {
  const {brightness} = useServices();
  const isFocused = useIsFocused();
  // iOS ignores a brightness change once the app is in the background, so it is restored on becoming inactive.
  const isActive = useAppState() === 'active';
  useEffect(() => {
    if (!isFocused || !isActive) {
      return undefined;
    }
    // The code is still scannable if the brightness cannot be changed.
    brightness.maximiseBrightness().catch(noop);
    return () => {
      brightness.restoreBrightness().catch(noop);
    };
  }, [brightness, isFocused, isActive]);
}

export function TicketScreen(): ReactElement {
  const ticketQuery = useTicketState();
  const event = useAgendaState().data?.event;
  const refresh = useRefresh();
  useFullBrightness();

  return (
    <StackScreen title="My ticket">
      <QueryView query={ticketQuery}>
        {ticket => (
          <ScrollBody gap="card" onRefresh={refresh}>
            <BarcodeCard value={ticket.qrPayload} label="Ticket QR code">
              <AppText variant="title" align="center">
                {ticket.name}
              </AppText>
              <WrapRow>
                <Chip icon={TicketIcon} label={ticket.type} />
                {ticket.status === 'checkedIn' && (
                  <Chip tone="success" icon={CheckIcon} label="Checked in" />
                )}
              </WrapRow>
            </BarcodeCard>
            <WalletButton />
            <Card>
              {event && (
                <DetailRow
                  icon={CalendarDaysIcon}
                  title={formatUkDay(parseUkTime(event.date, event.opensAt))}
                  detail={`${event.opensAt}–${event.closesAt} UK time`}
                />
              )}
              {event && (
                <DetailRow
                  icon={MapPinIcon}
                  title={event.venue.name}
                  detail={event.venue.address}
                />
              )}
              <DetailRow
                icon={ScanLineIcon}
                title="When someone scans it"
                detail="An attendee becomes a connection. A sponsor gets your name, job title and company."
              />
            </Card>
          </ScrollBody>
        )}
      </QueryView>
    </StackScreen>
  );
}
