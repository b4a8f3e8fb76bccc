import type {User} from '@foyer/contract';
import {pick} from 'es-toolkit';
import {type ReactElement, useState} from 'react';
import {useUpdateMeMutation} from '../../api/account';
import {toFailure} from '../../api/failure';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {HeaderBar} from '../../components/headers';
import {Column} from '../../components/layout';
import {Page} from '../../components/Page';
import {ProgressBar} from '../../components/ProgressBar';
import {ScrollBody} from '../../components/ScrollBody';
import {FieldError} from '../../components/TextField';
import {ArrivalSwitch} from '../../containers/profile/ArrivalSwitch';
import {useIsHeadShotUploading} from '../../containers/profile/HeadShotField';
import {NotificationPermission} from '../../containers/profile/NotificationPermission';
import {PolicyLinks} from '../../containers/profile/PolicyLinks';
import {PrivacySwitches} from '../../containers/profile/PrivacySwitches';
import {
  ProfileInputs,
  useProfileForm,
} from '../../containers/profile/ProfileInputs';
import {TicketButton} from '../../containers/TicketButton';
import {saveOnboardingProfile} from '../../store/accountSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useHardwareBack} from '../../utils/useHardwareBack';

const steps = [
  {
    title: 'Your profile',
    hint: 'We have started it from your ticket. Interests help us suggest people to meet.',
  },
  {
    title: 'Your privacy',
    hint: 'You are hidden until you choose otherwise. You can change this in Settings at any time.',
  },
  {title: 'On the day', hint: 'Both of these are optional.'},
] as const;

export function OnboardingScreen({user}: {user: User}): ReactElement {
  const dispatch = useAppDispatch();
  const form = useProfileForm({
    ...user,
    ...useAppSelector(state => state.account.onboardingProfile),
  });
  const isUploading = useIsHeadShotUploading();
  const [updateMe, {error}] = useUpdateMeMutation();
  const [stepIndex, setStepIndex] = useState(0);
  const [choices, setChoices] = useState(
    pick(user, ['inDirectory', 'acceptsMeetings', 'arrivalDetection']),
  );
  const step = steps[stepIndex] ?? steps[0];
  const isLastStep = stepIndex === steps.length - 1;
  const goBack = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useHardwareBack(goBack);

  const submitStep = form.handleSubmit(async profile => {
    dispatch(saveOnboardingProfile(profile));
    if (isLastStep) {
      await updateMe({...profile, ...choices, isOnboarded: true});
    } else {
      setStepIndex(stepIndex + 1);
    }
  });

  return (
    <Page
      footer={
        <>
          <FieldError message={error && toFailure(error).message} />
          <Button
            label={isLastStep ? 'Finish' : 'Continue'}
            isDisabled={isUploading}
            onPress={submitStep}
          />
        </>
      }>
      <HeaderBar
        title={`Step ${stepIndex + 1} of ${steps.length}`}
        onBack={goBack}
        actions={<TicketButton />}
      />
      <ScrollBody key={stepIndex} gap="card">
        <ProgressBar
          label="Set-up progress"
          percentage={(100 * (stepIndex + 1)) / steps.length}
        />
        <Column gap="tiny">
          <AppText role="heading" variant="headline">
            {step.title}
          </AppText>
          <AppText variant="detail">{step.hint}</AppText>
        </Column>
        {stepIndex === 0 && <ProfileInputs control={form.control} />}
        {stepIndex === 1 && (
          <>
            <Card>
              <PrivacySwitches
                values={choices}
                onChange={changes => setChoices({...choices, ...changes})}
              />
            </Card>
            <PolicyLinks />
          </>
        )}
        {stepIndex === 2 && (
          <>
            <Card>
              <NotificationPermission />
            </Card>
            <Card>
              <ArrivalSwitch
                value={choices.arrivalDetection}
                onChange={arrivalDetection =>
                  setChoices({...choices, arrivalDetection})
                }
              />
            </Card>
          </>
        )}
      </ScrollBody>
    </Page>
  );
}
