import { AppError, LIMITS, sessionSchema } from '@evenhand/api';
import { ErrorNotice, MenuGroup, MenuRow } from '@evenhand/mobile/src/components';
import { createHttp } from '@evenhand/mobile/src/services/api/http';
import type { SignInAidProps } from '@evenhand/mobile/src/services/services';
import { useServices } from '@evenhand/mobile/src/services/useServices';
import { showErrorToast } from '@evenhand/mobile/src/stores/toastStore';
import { useMutation, useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { apiUrl } from './apiUrl';

const CODE = new RegExp(`\\b\\d{${LIMITS.codeDigits}}\\b`);

const loginsSchema = z.array(z.object({ email: z.string(), label: z.string() }));
const outboxSchema = z.array(z.object({ text: z.string() }));

const http = createHttp({
  baseUrl: apiUrl,
  getToken: () => null,
  onSessionExpired: () => undefined,
  onAccountDeleted: () => undefined,
});

const TestLogins = () => {
  const { session } = useServices();
  const logins = useQuery({
    queryKey: ['dev-logins'],
    queryFn: () => http.get('/dev/logins', loginsSchema),
  });
  const signIn = useMutation({
    mutationFn: async (email: string) => {
      const { token } = await http.post('/dev/logins', sessionSchema, { email });
      await session.start(token);
    },
    onError: showErrorToast,
  });

  if (!logins.data) return <ErrorNotice error={logins.error} />;
  return (
    <MenuGroup title="Development: test logins">
      {logins.data.map(({ email, label }) => (
        <MenuRow
          key={email}
          icon="flask-outline"
          tone="amber"
          label={label}
          caption={email}
          disabled={signIn.isPending}
          onPress={() => signIn.mutate(email)}
        />
      ))}
    </MenuGroup>
  );
};

const readLatestCode = async (to: string) => {
  const [latest] = await http.get('/dev/mail', outboxSchema, { params: { to } });
  const code = latest?.text.match(CODE)?.[0];
  if (!code) throw new AppError('not_found', 'The outbox holds no code for this address.');
  return code;
};

export const DevSignInAid = ({ sent }: SignInAidProps) => {
  if (!sent) return <TestLogins />;
  return (
    <MenuGroup title="Development">
      <MenuRow
        icon="mail-open-outline"
        tone="amber"
        label="Fill in from the outbox"
        caption="No real mail is sent"
        onPress={() => readLatestCode(sent.email).then(sent.enterCode, showErrorToast)}
      />
    </MenuGroup>
  );
};
