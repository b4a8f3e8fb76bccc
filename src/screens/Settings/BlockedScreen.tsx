import BanIcon from 'lucide-react-native/icons/ban';
import type {ReactElement} from 'react';
import {useListBlocksQuery, useUnblockUserMutation} from '../../api/safety';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {EmptyState} from '../../components/EmptyState';
import {QueryList} from '../../containers/QueryList';
import {reportResult} from '../../containers/results';
import {StackScreen} from '../../containers/StackScreen';
import {useDoubleTapGuard} from '../../containers/useDoubleTapGuard';

export function BlockedScreen(): ReactElement {
  const runGuarded = useDoubleTapGuard();
  const [unblockUser] = useUnblockUserMutation();
  return (
    <StackScreen title="Blocked people">
      <QueryList
        query={useListBlocksQuery()}
        getKey={block => block.blockedId}
        renderItem={({blockedId: userId, name}) => (
          <Card>
            <DetailRow icon={BanIcon} title={name} />
            <Button
              variant="outlined"
              label="Unblock"
              accessibilityLabel={`Unblock ${name}`}
              onPress={() =>
                runGuarded(() => unblockUser({userId}).then(reportResult))
              }
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon={BanIcon}
            title="Nobody is blocked"
            hint="You can block someone from their profile."
          />
        }
      />
    </StackScreen>
  );
}
