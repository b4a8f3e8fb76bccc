import type {Sponsor} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import ScanLineIcon from 'lucide-react-native/icons/scan-line';
import StoreIcon from 'lucide-react-native/icons/store';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useListSponsorsQuery} from '../../api/sponsors';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {ScrollBody} from '../../components/ScrollBody';
import {TileGroup} from '../../components/Tiles';
import {spacing} from '../../constants/theme';
import {QueryView} from '../../containers/QueryView';
import {StackScreen} from '../../containers/StackScreen';
import {useRefresh} from '../../store/hooks';
import {joinParts} from '../../utils/text';

export function SponsorsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useListSponsorsQuery();

  function renderSponsor({
    id,
    name,
    logoKey,
    stand,
    quiz,
  }: Sponsor): ReactElement {
    return (
      <Card
        key={id}
        onPress={() => navigation.navigate('Sponsor', {sponsorId: id})}
        style={styles.tile}>
        <Avatar isLogo name={name} photoKey={logoKey} size={72} />
        <AppText variant="label" align="center">
          {name}
        </AppText>
        <AppText variant="caption" align="center">
          {joinParts(stand && `Stand ${stand}`, quiz && 'Quiz')}
        </AppText>
      </Card>
    );
  }

  return (
    <StackScreen
      title="Sponsors"
      actions={
        <IconButton
          icon={ScanLineIcon}
          label="Scan a stand code"
          onPress={() => navigation.navigate('ScanStand')}
        />
      }>
      <ScrollBody onRefresh={useRefresh()}>
        <QueryView query={query}>
          {({items}) =>
            items.length > 0 ? (
              <TileGroup>{items.map(renderSponsor)}</TileGroup>
            ) : (
              <EmptyState
                icon={StoreIcon}
                title="No sponsors yet"
                hint="They will appear here once the organisers add them."
              />
            )
          }
        </QueryView>
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.small,
  },
});
