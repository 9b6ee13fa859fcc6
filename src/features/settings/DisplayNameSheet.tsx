import { useFormState } from 'react-hook-form';
import { z } from 'zod';

import { Banner, Button, Sheet, showToast, TextField } from '@/components';
import { displayNameSchema } from '@/features/auth/field-schemas';
import { commonText } from '@/i18n/common';
import { settingsText } from '@/i18n/settings';
import { useUpdateMe } from '@/query/me';
import { useMutationForm } from '@/query/use-mutation-form';

const schema = z.object({ displayName: displayNameSchema });

type Props = { displayName: string; onClose: () => void };

export function DisplayNameSheet({ displayName, onClose }: Props) {
  const { control, submitForm, isSubmitting, errorMessage } = useMutationForm({
    schema,
    defaultValues: { displayName },
    mutation: useUpdateMe<z.infer<typeof schema>>(),
    onSuccess() {
      onClose();
      showToast({ kind: 'success', message: settingsText.displayNameSaved });
    },
  });
  const { isDirty } = useFormState({ control });

  return (
    <Sheet
      visible
      title={settingsText.editName}
      onDismiss={onClose}
      discardPrompt={isDirty ? settingsText.discardName : undefined}
      footer={<Button label={commonText.save} loading={isSubmitting} onPress={submitForm} />}
    >
      <TextField
        control={control}
        name="displayName"
        label={settingsText.displayName}
        hint={settingsText.displayNameRule}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {errorMessage !== undefined && <Banner tone="loss" message={errorMessage} />}
    </Sheet>
  );
}
