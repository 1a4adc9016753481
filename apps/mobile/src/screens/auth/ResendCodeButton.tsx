import { LIMITS } from '@evenhand/api';
import { useMutation } from '@tanstack/react-query';
import { differenceInSeconds } from 'date-fns';
import { useEffect, useState } from 'react';
import { AppText, Button } from '../../components';
import { SPACE } from '../../constants/theme';
import { useServices } from '../../services/useServices';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { countOf } from '../../utils/words';

export const ResendCodeButton = ({ email, onSent }: { email: string; onSent: () => void }) => {
  const { api } = useServices();
  // Counted by the clock, since timers stop while the user is in their mail app.
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  const secondsLeft = LIMITS.codeResendSeconds - differenceInSeconds(now, sentAt);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1_000);
    return () => clearInterval(timer);
  }, []);

  const resend = useMutation({
    mutationFn: api.auth.requestCode,
    onSuccess: () => {
      setSentAt(Date.now());
      showToast('A new code is on its way');
      onSent();
    },
    onError: showErrorToast,
  });

  if (secondsLeft > 0) {
    return (
      <AppText color="faint" align="center" style={{ padding: SPACE.md }}>
        No email? Check your spam folder, or ask for a new code in {countOf(secondsLeft, 'second')}.
      </AppText>
    );
  }
  return (
    <Button
      label="Send a new code"
      kind="text"
      busy={resend.isPending}
      onPress={() => resend.mutate(email)}
    />
  );
};
