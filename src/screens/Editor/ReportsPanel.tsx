import BanIcon from 'lucide-react-native/icons/ban';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {
  useLiftSuspensionMutation,
  useListReportsQuery,
  useListSuspensionsQuery,
} from '../../api/safety';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {EmptyState} from '../../components/EmptyState';
import {ScrollBody} from '../../components/ScrollBody';
import {Section} from '../../components/Section';
import {QueryView} from '../../containers/QueryView';
import {reportResult} from '../../containers/results';
import {useRefresh} from '../../store/hooks';
import {ReportCard} from './ReportCard';

export function ReportsPanel(): ReactElement {
  const suspensions = useListSuspensionsQuery().data?.items ?? [];
  const [liftSuspension] = useLiftSuspensionMutation();
  return (
    <ScrollBody gap="card" onRefresh={useRefresh()}>
      <QueryView query={useListReportsQuery()}>
        {({items}) =>
          items.length > 0 ? (
            items.map(report => (
              <ReportCard
                key={report.id}
                report={report}
                isSuspended={suspensions.some(
                  ({userId}) => userId === report.subjectId,
                )}
              />
            ))
          ) : (
            <EmptyState
              icon={ShieldCheckIcon}
              title="No open reports"
              hint="Profiles and messages that attendees report appear here."
            />
          )
        }
      </QueryView>
      {suspensions.length > 0 && (
        <Section title="Suspended">
          {suspensions.map(({userId, name}) => (
            <Card key={userId}>
              <DetailRow icon={BanIcon} title={name} />
              <Button
                variant="outlined"
                label="Lift suspension"
                onPress={async () =>
                  reportResult(await liftSuspension({userId}))
                }
              />
            </Card>
          ))}
        </Section>
      )}
    </ScrollBody>
  );
}
