import {formatMeetingTitle, type Meeting, SLOT_MS} from '@foyer/contract';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import type {ReactElement} from 'react';
import {useExportMeetingMutation} from '../../api/meetings';
import {Button} from '../../components/Button';
import {showToast} from '../../components/toasts';
import {useFileSharing} from '../../containers/deviceActions';
import {useServices} from '../../context/services';
import {usePermission} from '../../context/usePermission';

export function CalendarButton({meeting}: {meeting: Meeting}): ReactElement {
  const {calendar} = useServices();
  const {requestPermission} = usePermission('calendar');
  const shareFile = useFileSharing();
  const [exportMeeting] = useExportMeetingMutation();

  async function addToCalendar(): Promise<void> {
    const entry = {
      title: formatMeetingTitle(meeting),
      startsAt: new Date(meeting.startsAt),
      endsAt: new Date(Date.parse(meeting.startsAt) + SLOT_MS),
      location: meeting.place,
      notes: '',
    };
    const outcome = (await requestPermission())
      ? await calendar.addEntry(entry).catch(() => undefined)
      : undefined;
    if (outcome === 'saved') {
      showToast('Added to your calendar');
    } else if (!outcome) {
      await shareFile(await exportMeeting({id: meeting.id}));
    }
  }

  return (
    <Button
      icon={CalendarPlusIcon}
      label="Add to calendar"
      onPress={addToCalendar}
    />
  );
}
