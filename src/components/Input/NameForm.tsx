import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { t as translate } from '../../i18n';
import Button from '../Button/Button';
import FormField from './FormField';

export const MAX_NAME_LENGTH = 60;

export const nameSchema = z
  .string()
  .trim()
  .min(1, translate('common.nameRequired'));

const formSchema = z.object({ name: nameSchema });

interface NameFormProps {
  label: string;
  initialName: string;
  onSubmit: (name: string) => void | Promise<void>;
  /** A failure of the last submission. */
  error?: string | null;
}

export default function NameForm({
  label,
  initialName,
  onSubmit,
  error,
}: NameFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: initialName },
  });
  const submit = handleSubmit(({ name }) => onSubmit(name));
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={label}
        error={error}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
      <Button
        label={t('common.save')}
        isPending={formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
}
