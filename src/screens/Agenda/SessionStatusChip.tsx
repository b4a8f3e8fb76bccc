import {isSessionRunning, type Session} from '@foyer/contract';
import RadioIcon from 'lucide-react-native/icons/radio';
import type {ReactElement} from 'react';
import {Chip} from '../../components/Chip';
import {useNow} from '../../store/useNow';

export function SessionStatusChip({
  session,
}: {
  session: Session;
}): ReactElement | null {
  const now = useNow();
  if (session.isCancelled) {
    return <Chip tone="danger" label="Cancelled" />;
  }
  if (isSessionRunning(session, now)) {
    return <Chip tone="success" icon={RadioIcon} label="On now" />;
  }
  return now >= Date.parse(session.endsAt) ? (
    <Chip tone="neutral" label="Finished" />
  ) : null;
}
