import type {DoorEntry} from '@foyer/contract';
import UserIcon from 'lucide-react-native/icons/user';
import UserCheckIcon from 'lucide-react-native/icons/user-check';
import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {DetailRow} from '../../components/DetailRow';
import {Notice} from '../../components/Notice';
import {SearchBar} from '../../components/SearchBar';
import {Sheet} from '../../components/Sheet';
import {useDoubleTapGuard} from '../../containers/useDoubleTapGuard';
import {useDebouncedValue} from '../../utils/useDebouncedValue';
import {describeEntry} from './doorRules';
import type {DoorLane} from './useDoorLane';

type Props = {lane: DoorLane; onClose: () => void};

export function HolderSearchSheet({lane, onClose}: Props): ReactElement {
  const runGuarded = useDoubleTapGuard();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const entries = query ? lane.searchEntries(query) : [];

  function renderEntry(entry: DoorEntry): ReactElement {
    const {id, name, isRevoked, checkIn} = entry;
    return (
      <Card key={id}>
        <DetailRow
          icon={checkIn ? UserCheckIcon : UserIcon}
          title={name}
          detail={describeEntry(entry)}
        />
        {isRevoked && <Chip tone="danger" label="Ticket revoked" />}
        {checkIn && (
          <Button
            variant="quiet"
            label="Undo check-in"
            onPress={() =>
              runGuarded(() => lane.undoAdmission(id, checkIn.scanId))
            }
          />
        )}
        {!checkIn && !isRevoked && (
          <Button
            label="Admit"
            accessibilityLabel={`Admit ${name}`}
            onPress={() => runGuarded(() => lane.admitHolder(id))}
          />
        )}
      </Card>
    );
  }

  return (
    <Sheet title="Find by name" onClose={onClose}>
      <SearchBar
        autoFocus
        label="Name or company"
        value={searchText}
        onChange={setSearchText}
      />
      {entries.map(renderEntry)}
      {query !== '' && entries.length === 0 && (
        <Notice
          text={
            lane.status.isComplete
              ? 'Nobody matches. Try fewer letters, or send them to the ticket desk.'
              : 'The list is incomplete, so they may still have a ticket.'
          }
        />
      )}
    </Sheet>
  );
}
