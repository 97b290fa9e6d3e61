import { zodResolver } from '@hookform/resolvers/zod';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Footer } from '@/components/layout/Footer';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { Explanation } from '@/components/ui/Explanation';
import { Notice } from '@/components/ui/Notice';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useServiceMutation } from '@/lib/hooks/useService';
import { personalDetailsSchema } from '@/lib/services/personalDetailsSchema';
import { updateProfile } from '@/lib/services/profile';
import { showToast } from '@/lib/stores/toast';
import type { PersonalDetails } from '@/types/profile';

import { BirthDateField } from './BirthDateField';
import { NameField } from './NameField';
import { SexField } from './SexField';

export function ProfileForm({ details }: { details: PersonalDetails }): ReactElement {
  const { t } = useLocalizer();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(personalDetailsSchema),
    // A restore can change the stored values, and Save must not write the earlier ones back.
    values: details,
    resetOptions: { keepDirtyValues: true },
    mode: 'onChange',
  });
  const { errors, isDirty, isValid } = formState;
  const { field: name } = useController({ control, name: 'name' });
  const { field: dateOfBirth } = useController({ control, name: 'dateOfBirth' });
  const { field: sex } = useController({ control, name: 'sex' });
  const save = useServiceMutation(updateProfile, {
    onSuccess(_result, savedDetails) {
      Keyboard.dismiss();
      reset(savedDetails, { keepDirtyValues: false });
      showToast({ message: t('common.saved') });
    },
  });

  return (
    <>
      <ScrollContent isAboveFooter className="gap-4">
        <Explanation>{t('settings.profile.intro')}</Explanation>
        <NameField
          value={name.value}
          isTooLong={errors.name !== undefined}
          onChange={name.onChange}
        />
        <BirthDateField value={dateOfBirth.value} onChange={dateOfBirth.onChange} />
        <SexField value={sex.value} onChange={sex.onChange} />
        <Notice icon={ShieldCheck} tone="accent" message={t('settings.profile.exportNote')} />
      </ScrollContent>
      <Footer>
        <Button
          label={t('common.save')}
          disabled={!isDirty || !isValid}
          isBusy={save.isPending}
          onPress={handleSubmit((values) => save.mutate(values))}
        />
      </Footer>
      <UnsavedChangesGuard hasChanges={isDirty} />
    </>
  );
}
