import { LIMITS } from '@evenhand/api';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { AppText, Button, Column, ErrorNotice, IconTile } from '../../components';
import type { SignedOutScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { hasErrorCode, isTransient } from '../../utils/errors';
import { useKeyboardShown } from '../../utils/useKeyboardShown';
import { CodeBoxes } from './CodeBoxes';
import { ResendCodeButton } from './ResendCodeButton';
import { SignInLayout } from './SignInLayout';

export const SignInCodeScreen = ({ navigation, route }: SignedOutScreenProps<'SignInCode'>) => {
  const { email } = route.params;
  const { api, session, SignInAid } = useServices();
  const keyboardShown = useKeyboardShown();
  const [code, setCode] = useState('');
  // A code works once, so a retry after it was accepted must reuse the token.
  const token = useRef<string>(undefined);

  const signIn = useMutation({
    mutationFn: async (entered: string) => {
      token.current ??= (await api.auth.verify({ ...route.params, code: entered })).token;
      await session.start(token.current);
    },
    onError: (error) => {
      if (hasErrorCode(error, 'wrong_code')) setCode('');
    },
  });

  const enterCode = (entered: string) => {
    if (signIn.isPending) return;
    setCode(entered);
    if (entered.length === LIMITS.codeDigits) signIn.mutate(entered);
    else signIn.reset();
  };
  const verify = () => enterCode(code);

  return (
    <SignInLayout onBack={() => navigation.goBack()}>
      <Column gap="lg" align="center">
        {/* On a small phone the keyboard would cover the boxes and their error. */}
        {!keyboardShown && <IconTile icon="shield-checkmark" size={80} round />}
        <AppText role="heading" variant="hero" align="center">
          Check your email
        </AppText>
      </Column>
      <AppText color="soft" align="center">
        Within {LIMITS.codeMinutes} minutes, enter the code sent to{'\n'}
        <AppText variant="rowTitle" color="brand">
          {email}
        </AppText>
      </AppText>
      <CodeBoxes
        code={code}
        invalid={hasErrorCode(signIn.error, 'wrong_code')}
        onChange={enterCode}
      />
      <ErrorNotice error={signIn.error} onRetry={isTransient(signIn.error) ? verify : undefined} />
      <Button
        label="Verify"
        size="large"
        busy={signIn.isPending}
        disabled={code.length < LIMITS.codeDigits}
        onPress={verify}
      />
      <ResendCodeButton email={email} onSent={() => enterCode('')} />
      {SignInAid && <SignInAid sent={{ email, enterCode }} />}
    </SignInLayout>
  );
};
