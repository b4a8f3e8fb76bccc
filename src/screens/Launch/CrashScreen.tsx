import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {removeCachedQueries} from '../../api/cacheThunks';
import {BlobPage} from '../../components/BlobPage';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {useAppDispatch} from '../../store/hooks';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const dispatch = useAppDispatch();

  // Cached data may have caused the crash, and would cause it again.
  function restartApp(): void {
    dispatch(
      removeCachedQueries(name => name !== 'getMe' && name !== 'getMyTicket'),
    );
    resetErrorBoundary();
  }

  return (
    <BlobPage>
      <Card>
        <EmptyState
          icon={TriangleAlertIcon}
          title="Something went wrong"
          hint="Your ticket and anything waiting to send are safe.">
          <Button label="Restart Foyer" onPress={restartApp} />
        </EmptyState>
      </Card>
    </BlobPage>
  );
}
