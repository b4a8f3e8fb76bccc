import {formatCount} from '@foyer/contract';
import {type ReactElement, useEffect, useState} from 'react';
import {useRequestCodeMutation} from '../../api/account';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {reportResult} from '../../containers/results';

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({email}: {email: string}): ReactElement {
  const [requestCode] = useRequestCodeMutation();
  const [remainingSeconds, setRemainingSeconds] =
    useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(seconds => Math.max(seconds - 1, 0)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

  async function resendCode(): Promise<void> {
    if (
      reportResult(
        await requestCode({email}),
        'New code sent. Either code will work.',
      )
    ) {
      setRemainingSeconds(RESEND_DELAY_SECONDS);
    }
  }

  return remainingSeconds > 0 ? (
    <AppText variant="detail" align="center">
      You can ask for another code in {formatCount(remainingSeconds, 'second')}.
    </AppText>
  ) : (
    <Button variant="outlined" label="Resend code" onPress={resendCode} />
  );
}
