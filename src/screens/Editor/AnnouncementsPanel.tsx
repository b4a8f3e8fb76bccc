import {formatUkMoment, limits} from '@foyer/contract';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import PlusIcon from 'lucide-react-native/icons/plus';
import {type ReactElement, useState} from 'react';
import {
  useAnnouncementsState,
  useCreateAnnouncementMutation,
  useRemoveAnnouncementMutation,
} from '../../api/agenda';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {EmptyState} from '../../components/EmptyState';
import {PromptSheet} from '../../containers/PromptSheet';
import {QueryList} from '../../containers/QueryList';
import {reportResult} from '../../containers/results';
import {useDoubleTapGuard} from '../../containers/useDoubleTapGuard';
import {useNow} from '../../store/useNow';

export function AnnouncementsPanel(): ReactElement {
  const now = useNow();
  const [createAnnouncement] = useCreateAnnouncementMutation();
  const [removeAnnouncement] = useRemoveAnnouncementMutation();
  const runGuarded = useDoubleTapGuard();
  const [isWriting, setIsWriting] = useState(false);

  return (
    <>
      <QueryList
        query={useAnnouncementsState()}
        getKey={announcement => announcement.id}
        renderItem={({id, text, createdAt}) => (
          <Card>
            <DetailRow
              icon={MegaphoneIcon}
              title={text}
              detail={formatUkMoment(createdAt, now)}
            />
            <Button
              variant="quiet"
              label="Remove"
              onPress={() =>
                runGuarded(() => removeAnnouncement({id}).then(reportResult))
              }
            />
          </Card>
        )}
        header={
          <Button
            variant="dashed"
            icon={PlusIcon}
            label="New announcement"
            onPress={() => setIsWriting(true)}
          />
        }
        empty={
          <EmptyState
            icon={MegaphoneIcon}
            title="No announcements"
            hint="The newest one appears at the top of everyone’s Home for an hour."
          />
        }
      />
      {isWriting && (
        <PromptSheet
          title="New announcement"
          label="Announcement"
          maxLength={limits.announcementLength}
          submitLabel="Publish to everyone"
          successText="Announcement published"
          onSubmit={text => createAnnouncement({text})}
          onClose={() => setIsWriting(false)}
        />
      )}
    </>
  );
}
