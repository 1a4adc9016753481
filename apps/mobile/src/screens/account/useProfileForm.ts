import { profileInputSchema } from '@evenhand/api';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { PROFILE_KEY } from '../../services/queryCache';
import { useServices } from '../../services/useServices';
import { useProfile } from './useProfile';

export const useProfileForm = () => {
  const { api, queryClient } = useServices();
  const { data: profile } = useProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileInputSchema),
    defaultValues: { displayName: profile?.displayName ?? '', state: profile?.state ?? '' },
  });

  const saving = useMutation({
    mutationFn: api.profile.save,
    onSuccess: async (saved) => {
      // A read that began before the save would put the old profile back.
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      queryClient.setQueryData(PROFILE_KEY, saved);
    },
  });

  const submit = (onSuccess?: () => void) =>
    handleSubmit((input) => saving.mutate(input, { onSuccess }))();

  return { control, isDirty: formState.isDirty, saving, submit };
};
