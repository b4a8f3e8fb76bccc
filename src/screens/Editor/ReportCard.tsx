import {formatUkMoment, type Report} from '@foyer/contract';
import FlagIcon from 'lucide-react-native/icons/flag';
import QuoteIcon from 'lucide-react-native/icons/quote';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCloseReportMutation, useSuspendUserMutation} from '../../api/safety';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useConfirmation} from '../../components/ConfirmDialog';
import {DetailRow} from '../../components/DetailRow';
import {ButtonRow} from '../../components/layout';
import {MediaImage} from '../../components/MediaImage';
import {Notice} from '../../components/Notice';
import {reportResult} from '../../containers/results';
import {useNow} from '../../store/useNow';
import {joinParts} from '../../utils/text';

export function ReportCard({
  report,
  isSuspended,
}: {
  report: Report;
  isSuspended: boolean;
}): ReactElement {
  const {
    id,
    kind,
    subjectId,
    subjectName,
    reporterName,
    reason,
    content,
    photoKey,
    createdAt,
  } = report;
  const now = useNow();
  const requestConfirmation = useConfirmation();
  const [suspendUser] = useSuspendUserMutation();
  const [closeReport] = useCloseReportMutation();

  async function confirmSuspension(): Promise<void> {
    const message =
      'They are hidden, their meetings are cancelled and they cannot network or ask questions. Their ticket still works.';
    if (
      await requestConfirmation({
        title: `Suspend ${subjectName}?`,
        message,
        confirmLabel: 'Suspend them',
        isDestructive: true,
      })
    ) {
      reportResult(
        await suspendUser({userId: subjectId}),
        `${subjectName} is suspended`,
      );
    }
  }

  async function confirmClosing(): Promise<void> {
    if (
      await requestConfirmation({
        title: 'Close this report?',
        message: 'Its copy of what was reported is erased.',
        confirmLabel: 'Close it',
      })
    ) {
      reportResult(await closeReport({id}));
    }
  }

  return (
    <Card>
      <DetailRow
        icon={FlagIcon}
        title={`${kind === 'message' ? 'Message from' : 'Profile of'} ${subjectName}`}
        detail={joinParts(
          reporterName && `Reported by ${reporterName}`,
          formatUkMoment(createdAt, now),
        )}
      />
      <AppText>“{reason}”</AppText>
      {content !== '' && (
        <Notice tone="neutral" icon={QuoteIcon} text={content} />
      )}
      {photoKey !== null && (
        <View
          accessible
          role="img"
          aria-label="Reported photo"
          style={styles.photo}>
          <MediaImage mediaKey={photoKey} resizeMode="contain" />
        </View>
      )}
      <ButtonRow>
        <Button variant="quiet" label="Close report" onPress={confirmClosing} />
        {!isSuspended && (
          <Button
            variant="destructive"
            label="Suspend"
            onPress={confirmSuspension}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({photo: {height: 200}});
