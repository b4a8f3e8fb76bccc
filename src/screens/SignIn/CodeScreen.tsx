import {limits} from '@foyer/contract';
import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {type ReactElement, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {OtpInput, type OtpInputRef} from 'react-native-otp-entry';
import {useVerifyCodeMutation} from '../../api/account';
import {isRefusal, toFailure} from '../../api/failure';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Spinner} from '../../components/Spinner';
import {palette, radii, spacing, typeScale} from '../../constants/theme';
import {useAppDispatch} from '../../store/hooks';
import {completeSignIn} from '../../store/sessionThunks';
import {ResendButton} from './ResendButton';
import {SignInCard} from './SignInCard';

export function CodeScreen({
  route: {
    params: {email},
  },
}: StaticScreenProps<{email: string}>): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const inputRef = useRef<OtpInputRef>(null);
  const [verifyCode, {isLoading, error, originalArgs}] =
    useVerifyCodeMutation();
  const failure = error && toFailure(error);

  async function submitCode(code: string): Promise<void> {
    const result = await verifyCode({email, code});
    if (result.data) {
      await dispatch(completeSignIn(result.data));
    } else if (isRefusal(result.error)) {
      inputRef.current?.clear();
    }
  }

  if (failure?.code === 'no_ticket') {
    return (
      <SignInCard
        title={failure.message}
        subtitle={`There is no ticket for ${email}. If a colleague booked for you, it may be under their address.`}>
        <Button label="Try another address" onPress={navigation.goBack} />
      </SignInCard>
    );
  }

  return (
    <SignInCard
      title="Enter your code"
      subtitle={`We sent six digits to ${email}. This must be the address on your ticket.`}>
      <OtpInput
        ref={inputRef}
        numberOfDigits={limits.codeLength}
        hideStick
        focusColor={palette.brandIcon}
        theme={styles}
        textInputProps={{'aria-label': 'Sign-in code'}}
        onFilled={submitCode}
      />
      {isLoading && <Spinner />}
      {failure && <Notice tone="danger" text={failure.message} />}
      {failure?.isTransient && originalArgs ? (
        <Button
          label="Try again"
          onPress={() => submitCode(originalArgs.code)}
        />
      ) : (
        <ResendButton email={email} />
      )}
      <Button
        variant="quiet"
        label="Change address"
        onPress={navigation.goBack}
      />
    </SignInCard>
  );
}

const styles = StyleSheet.create({
  containerStyle: {gap: spacing.tiny},
  pinCodeContainerStyle: {
    flex: 1,
    width: 'auto',
    height: 'auto',
    minHeight: 56,
    borderColor: palette.inputBorder,
    borderRadius: radii.input,
  },
  focusedPinCodeContainerStyle: {borderWidth: 2},
  pinCodeTextStyle: {...typeScale.headline, color: palette.heading},
});
