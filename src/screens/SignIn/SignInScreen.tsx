import {endpoints} from '@foyer/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useRequestCodeMutation} from '../../api/account';
import {toFailure} from '../../api/failure';
import {Button} from '../../components/Button';
import {ControlledTextField} from '../../components/ControlledTextField';
import {Notice} from '../../components/Notice';
import {useAppSelector} from '../../store/hooks';
import {SignInCard} from './SignInCard';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const signOutReason = useAppSelector(state => state.session.signOutReason);
  const [requestCode, {isLoading, error, originalArgs}] =
    useRequestCodeMutation();
  const form = useForm({
    resolver: zodResolver(endpoints.requestCode.request),
    defaultValues: {email: ''},
  });

  const submitEmail = form.handleSubmit(async ({email}) => {
    if ((await requestCode({email})).data) {
      navigation.navigate('Code', {email});
    }
  });

  return (
    <SignInCard
      title="Welcome to Foyer"
      subtitle="Sign in with the e-mail address on your ticket.">
      {signOutReason !== null && <Notice text={signOutReason} />}
      <ControlledTextField
        control={form.control}
        name="email"
        label="E-mail address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
      {error && originalArgs && (
        <Notice tone="danger" text={toFailure(error).message}>
          <Button
            variant="outlined"
            label="I already have a code"
            onPress={() => navigation.navigate('Code', originalArgs)}
          />
        </Notice>
      )}
      <Button label="Send me a code" isBusy={isLoading} onPress={submitEmail} />
    </SignInCard>
  );
}
