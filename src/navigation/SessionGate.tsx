import {buildHttpRequest, endpoints} from '@foyer/contract';
import {type ReactElement, useCallback} from 'react';
import {useMeState} from '../api/account';
import {QueryView} from '../containers/QueryView';
import {
  MediaSourceContext,
  type MediaSourceResolver,
} from '../context/mediaSource';
import {useServices} from '../context/services';
import {LaunchScreen} from '../screens/Launch/LaunchScreen';
import {useAppSelector} from '../store/hooks';
import {BackgroundSync} from '../sync/BackgroundSync';
import {RootNavigator} from './RootNavigator';

function SignedInApp({token}: {token: string}): ReactElement {
  const {serverUrl} = useServices();
  const me = useMeState();
  const resolveMediaSource = useCallback<MediaSourceResolver>(
    (key, size) => ({
      uri: `${serverUrl}${buildHttpRequest(endpoints.getMedia, {key}).url}?size=${size}`,
      token,
    }),
    [serverUrl, token],
  );
  return (
    <MediaSourceContext value={resolveMediaSource}>
      <BackgroundSync token={token} />
      {me.data ? (
        <RootNavigator user={me.data} />
      ) : (
        <LaunchScreen>
          <QueryView query={me}>{() => null}</QueryView>
        </LaunchScreen>
      )}
    </MediaSourceContext>
  );
}

export function SessionGate(): ReactElement {
  const {isRestored, token} = useAppSelector(state => state.session);
  if (!isRestored) {
    return <LaunchScreen />;
  }
  return token ? <SignedInApp token={token} /> : <RootNavigator />;
}
