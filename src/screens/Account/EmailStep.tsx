import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import Button from '../../components/Button/Button';
import FormField from '../../components/Input/FormField';
import Footer from '../../components/Layout/Footer';
import ScrollContent from '../../components/Layout/ScrollContent';
import LegalLinks from '../../components/Pro/LegalLinks';
import { t as translate } from '../../i18n';
import { describeError } from '../../i18n/formatText';
import { useRequestCode } from '../../store/api/accountApi';
import StepIntroduction from './StepIntroduction';

const MAX_EMAIL_LENGTH = 254;

// The server has the exact rules. This catches typing mistakes without it.
const formSchema = z.object({
  email: z
    .string()
    .trim()
    .regex(/^\S+@\S+\.\S+$/, translate('signIn.invalidEmail')),
});

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export default function EmailStep({
  initialEmail,
  onCodeSent,
}: EmailStepProps) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const submit = handleSubmit(({ email }) =>
    requestCode.mutate(email, { onSuccess: () => onCodeSent(email) }),
  );

  return (
    <>
      <ScrollContent>
        <StepIntroduction title={t('signIn.title')} hint={t('signIn.hint')} />
        <FormField
          control={control}
          name="email"
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          error={requestCode.error && describeError(requestCode.error)}
          icon={Mail}
          autoCapitalize="none"
          autoComplete="email"
          autoFocus
          inputMode="email"
          maxLength={MAX_EMAIL_LENGTH}
          returnKeyType="send"
          onSubmitEditing={() => submit()}
        />
        <LegalLinks />
      </ScrollContent>
      <Footer>
        <Button
          label={t('signIn.sendCode')}
          isPending={requestCode.isPending}
          onPress={submit}
        />
      </Footer>
    </>
  );
}
