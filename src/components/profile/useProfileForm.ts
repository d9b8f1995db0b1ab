import { profileForm } from '@hemstund/contract/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useSaveProfile } from '../../hooks/useProfile';
import { useUser } from '../../hooks/useUser';

export function useProfileForm(onSaved?: () => void) {
  const { email, phone, agreementCode } = useUser();
  const save = useSaveProfile();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(profileForm),
    values: { email: email ?? '', phone, agreementCode },
    // A refresh from the server must not replace what is being typed.
    resetOptions: { keepDirtyValues: true },
  });

  const submit = handleSubmit((body) =>
    save.mutate(
      { body },
      {
        onSuccess() {
          reset(body, { keepDirtyValues: false });
          onSaved?.();
        },
      },
    ),
  );

  return { control, submit, save, edited: Object.keys(formState.dirtyFields).length > 0 };
}
