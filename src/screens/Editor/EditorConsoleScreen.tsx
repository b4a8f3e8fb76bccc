import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {sum} from 'es-toolkit';
import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import {type ReactElement, useState} from 'react';
import {usePollsState} from '../../api/polls';
import {useGetOverviewQuery} from '../../api/stages';
import {ScrollBody} from '../../components/ScrollBody';
import {SplitView, useIsWide} from '../../components/SplitView';
import {Tile, TileGroup} from '../../components/Tiles';
import {StackScreen} from '../../containers/StackScreen';
import {useRefresh} from '../../store/hooks';
import {joinParts} from '../../utils/text';
import {type EditorToolName, editorTools} from './tools';

export function EditorConsoleScreen(): ReactElement {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const overview = useGetOverviewQuery().data;
  const openPollCount = usePollsState().data?.items.filter(
    poll => poll.status === 'open',
  ).length;
  const [selectedTool, setSelectedTool] = useState<EditorToolName>('questions');
  const {label: selectedLabel, Panel} = editorTools[selectedTool];
  const counts: Partial<Record<EditorToolName, number>> = {
    questions:
      overview && sum(Object.values(overview.pendingQuestionCountsByStageId)),
    polls: openPollCount,
    desk: overview?.ticketCount,
    reports: overview?.openReportCount,
  };

  const tiles = (
    <ScrollBody onRefresh={useRefresh()}>
      <TileGroup>
        {(Object.keys(editorTools) as EditorToolName[]).map(tool => (
          <Tile
            key={tool}
            icon={editorTools[tool].icon}
            label={editorTools[tool].label}
            count={counts[tool]}
            isSelected={isWide && tool === selectedTool}
            onPress={() =>
              isWide
                ? setSelectedTool(tool)
                : navigation.navigate('EditorTool', {tool})
            }
          />
        ))}
        <Tile
          icon={DoorOpenIcon}
          label="Door"
          count={overview?.checkedInCount}
          onPress={() => navigation.navigate('Door')}
        />
      </TileGroup>
    </ScrollBody>
  );
  return (
    <StackScreen title={joinParts('Editor console', isWide && selectedLabel)}>
      <SplitView list={tiles} detail={<Panel />} />
    </StackScreen>
  );
}

export function EditorToolScreen({
  route,
}: StaticScreenProps<{tool: EditorToolName}>): ReactElement {
  const {label, Panel} = editorTools[route.params.tool];
  return (
    <StackScreen title={label}>
      <Panel />
    </StackScreen>
  );
}
