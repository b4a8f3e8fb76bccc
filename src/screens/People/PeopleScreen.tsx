import {useNavigation} from '@react-navigation/native';
import ScanLineIcon from 'lucide-react-native/icons/scan-line';
import type {ReactElement} from 'react';
import {IconButton} from '../../components/IconButton';
import {Segments} from '../../components/Segments';
import type {Option} from '../../components/TabList';
import {ListToolbar} from '../../components/VirtualList';
import {TabScreen} from '../../containers/TabScreen';
import {Connections} from './Connections';
import {Directory} from './Directory';
import {Matches} from './Matches';

export type PeopleSegment = 'directory' | 'matches' | 'connections';

const segments: Option<PeopleSegment>[] = [
  {value: 'directory', label: 'Directory'},
  {value: 'matches', label: 'Matches'},
  {value: 'connections', label: 'Connections'},
];

export function PeopleScreen({
  route,
}: {
  route: {params?: {segment: PeopleSegment}};
}): ReactElement {
  const navigation = useNavigation();
  const selectedSegment = route.params?.segment ?? 'directory';
  return (
    <TabScreen
      title="People"
      actions={
        <IconButton
          icon={ScanLineIcon}
          label="Scan ticket"
          onPress={() => navigation.navigate('ScanTicket')}
        />
      }>
      <ListToolbar>
        <Segments
          options={segments}
          value={selectedSegment}
          onChange={segment =>
            navigation.navigate('Tabs', {screen: 'People', params: {segment}})
          }
        />
      </ListToolbar>
      {selectedSegment === 'directory' && <Directory />}
      {selectedSegment === 'matches' && <Matches />}
      {selectedSegment === 'connections' && <Connections />}
    </TabScreen>
  );
}
