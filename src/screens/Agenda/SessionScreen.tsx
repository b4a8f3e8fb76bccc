import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StackScreen} from '../../containers/StackScreen';
import {SessionDetail} from './SessionDetail';

export function SessionScreen({
  route: {
    params: {sessionId},
  },
}: StaticScreenProps<{sessionId: string}>): ReactElement {
  return (
    <StackScreen title="Session">
      <SessionDetail key={sessionId} sessionId={sessionId} />
    </StackScreen>
  );
}
