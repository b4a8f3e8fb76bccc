import {uniqBy} from 'es-toolkit';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import UsersIcon from 'lucide-react-native/icons/users';
import {type ReactElement, useMemo, useState} from 'react';
import {useMeState, useUpdateMeMutation} from '../../api/account';
import {isRefusal} from '../../api/failure';
import {useSearchPeopleInfiniteQuery} from '../../api/people';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {SearchBar} from '../../components/SearchBar';
import {Spinner} from '../../components/Spinner';
import {ListToolbar, VirtualList} from '../../components/VirtualList';
import {QueryView} from '../../containers/QueryView';
import {reportResult} from '../../containers/results';
import {useRefresh} from '../../store/hooks';
import {useDebouncedValue} from '../../utils/useDebouncedValue';
import {PersonCard} from './PersonCard';

function HiddenNotice(): ReactElement {
  const [updateMe] = useUpdateMeMutation();
  return (
    <Notice
      icon={EyeOffIcon}
      text="You are hidden. Nobody can find you here or in Matches. People you message, ask to meet or connect with can see your profile.">
      <Button
        variant="outlined"
        label="Show me in the directory"
        onPress={async () =>
          reportResult(
            await updateMe({inDirectory: true}),
            'You are now in the directory',
          )
        }
      />
    </Notice>
  );
}

export function Directory(): ReactElement {
  const isHidden = useMeState().data?.inDirectory === false;
  const [searchText, setSearchText] = useState('');
  const query = useSearchPeopleInfiniteQuery(
    useDebouncedValue(searchText.trim()),
  );
  // While a search loads, the previous results stay; once it fails, they would be misleading.
  const data = query.error ? query.currentData : query.data;
  const people = useMemo(
    () =>
      uniqBy(
        data?.pages.flatMap(page => page.items) ?? [],
        person => person.id,
      ),
    [data],
  );

  const emptyState = searchText ? (
    <EmptyState
      icon={SearchXIcon}
      title="Nobody found"
      hint="Check the spelling. People who chose to stay hidden are not listed."
    />
  ) : (
    <EmptyState
      icon={UsersIcon}
      title="Nobody here yet"
      hint="People appear as they join the directory."
    />
  );

  return (
    <>
      <ListToolbar>
        <SearchBar
          label="Name, company or interest"
          value={searchText}
          onChange={setSearchText}
        />
      </ListToolbar>
      <VirtualList
        key={query.originalArgs}
        items={isRefusal(query.error) ? [] : people}
        getKey={person => person.id}
        renderItem={person => <PersonCard person={person} />}
        header={isHidden && !searchText && <HiddenNotice />}
        empty={
          <QueryView query={{...query, data}}>{() => emptyState}</QueryView>
        }
        footer={query.isFetchingNextPage ? <Spinner /> : null}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        onRefresh={useRefresh()}
      />
    </>
  );
}
