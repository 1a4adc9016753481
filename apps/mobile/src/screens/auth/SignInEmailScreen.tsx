import { codeRequestSchema } from '@evenhand/api';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button, ErrorNotice, FormField, TextField } from '../../components';
import type { SignedOutScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { hasErrorCode, isTransient } from '../../utils/errors';
import { SignInLayout, SignInTitle } from './SignInLayout';

export const SignInEmailScreen = ({ navigation, route }: SignedOutScreenProps<'SignInEmail'>) => {
  const { api, SignInAid } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: '' },
  });
  const request = useMutation({ mutationFn: api.auth.requestCode });

  const askForCode = (email: string) =>
    navigation.navigate('SignInCode', { ...route.params, email });

  const send = handleSubmit(({ email }) => {
    // A screen that opens under a keyboard already up is never told to make room for it.
    Keyboard.dismiss();
    if (!request.isPending) request.mutate(email, { onSuccess: () => askForCode(email) });
  });

  return (
    <SignInLayout onBack={() => navigation.goBack()}>
      <SignInTitle
        title="Sign in"
        subtitle="We will email you a six-digit code. If you are new here, this also creates your account."
      />
      <FormField
        control={control}
        name="email"
        render={(field) => (
          <TextField
            label="Email"
            icon="mail-outline"
            placeholder="you@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="send"
            onSubmitEditing={() => void send()}
            {...field}
          />
        )}
      />
      <ErrorNotice error={request.error} onRetry={isTransient(request.error) ? send : undefined} />
      <Button label="Send code" size="large" busy={request.isPending} onPress={send} />
      {request.isError && hasErrorCode(request.error, 'too_often') && (
        <Button
          label="I already have a code"
          kind="text"
          onPress={() => askForCode(request.variables)}
        />
      )}
      {SignInAid && <SignInAid />}
    </SignInLayout>
  );
};
