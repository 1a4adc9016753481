import { SUPPORTED_STATES } from '@evenhand/api';
import { FormField, StatePicker, TextField } from '../../components';
import { listOf } from '../../utils/words';
import type { useProfileForm } from './useProfileForm';

const STATE_HINT = `Contract review and letters work in every state. Answer forms and deadline estimates cover ${listOf(SUPPORTED_STATES)}.`;

export const ProfileFields = ({ control }: Pick<ReturnType<typeof useProfileForm>, 'control'>) => (
  <>
    <FormField
      control={control}
      name="displayName"
      render={(field) => (
        <TextField
          label="Your name"
          icon="person-outline"
          hint="As it should appear on your letters and court papers."
          autoComplete="name"
          autoCapitalize="words"
          {...field}
        />
      )}
    />
    <FormField
      control={control}
      name="state"
      render={(field) => <StatePicker hint={STATE_HINT} {...field} />}
    />
  </>
);
