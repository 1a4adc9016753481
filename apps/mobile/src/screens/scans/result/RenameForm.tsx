import { scanChangeSchema, type Scan, type ScanChange } from '@evenhand/api';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button, ErrorNotice, FormField, TextField } from '../../../components';
import { useScanMutation } from '../useScan';

export const RenameForm = ({ scan, onDone }: { scan: Scan; onDone: () => void }) => {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(scanChangeSchema),
    defaultValues: { title: scan.title },
  });
  const renaming = useScanMutation((scans, change: ScanChange) => scans.change(scan.id, change));
  const submit = () => handleSubmit((change) => renaming.mutate(change, { onSuccess: onDone }))();

  return (
    <>
      <FormField
        control={control}
        name="title"
        render={(field) => (
          <TextField
            label="Name"
            autoFocus
            selectTextOnFocus
            returnKeyType="done"
            onSubmitEditing={submit}
            {...field}
          />
        )}
      />
      <ErrorNotice error={renaming.error} />
      <Button label="Save" busy={renaming.isPending} onPress={submit} />
    </>
  );
};
