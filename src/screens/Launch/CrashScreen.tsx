import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {BlobPage} from '../../components/BlobPage';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  return (
    <BlobPage>
      <Card>
        <EmptyState
          icon={TriangleAlertIcon}
          title="Something went wrong"
          hint="Your ticket and anything waiting to send are safe.">
          <Button label="Restart Foyer" onPress={resetErrorBoundary} />
        </EmptyState>
      </Card>
    </BlobPage>
  );
}
