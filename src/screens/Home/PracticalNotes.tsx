import {
  type Announcement,
  type EventDetails,
  formatUkMoment,
  HOUR_MS,
} from '@foyer/contract';
import InfoIcon from 'lucide-react-native/icons/info';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import type {ReactElement} from 'react';
import {useAnnouncementsState} from '../../api/agenda';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {Notice} from '../../components/Notice';
import {Section} from '../../components/Section';
import {useNow} from '../../store/useNow';

// After this long an announcement moves from the top of Home into the notes.
const PROMINENT_MS = HOUR_MS;

function useAnnouncementGroups(): {
  latest: Announcement | undefined;
  earlier: Announcement[];
} {
  const announcements = useAnnouncementsState().data?.items ?? [];
  const now = useNow();
  const [newest, ...others] = announcements;
  return newest && Math.abs(now - Date.parse(newest.createdAt)) < PROMINENT_MS
    ? {latest: newest, earlier: others}
    : {latest: undefined, earlier: announcements};
}

export function LatestAnnouncement(): ReactElement | null {
  const {latest} = useAnnouncementGroups();
  return latest ? (
    <Notice tone="info" icon={MegaphoneIcon} text={latest.text} />
  ) : null;
}

export function PracticalNotes({
  event: {venue, notes},
}: {
  event: EventDetails;
}): ReactElement {
  const {earlier} = useAnnouncementGroups();
  const now = useNow();
  return (
    <Section title="Good to know">
      <Card>
        {earlier.map(({id, text, createdAt}) => (
          <DetailRow
            key={id}
            icon={MegaphoneIcon}
            title={`Announced ${formatUkMoment(createdAt, now)}`}
            detail={text}
          />
        ))}
        <DetailRow
          icon={MapPinIcon}
          title={venue.name}
          detail={venue.address}
        />
        {notes.map(({label, text}, index) => (
          <DetailRow key={index} icon={InfoIcon} title={label} detail={text} />
        ))}
      </Card>
    </Section>
  );
}
