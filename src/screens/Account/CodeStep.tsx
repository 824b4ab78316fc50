import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button/Button';
import TextButton from '../../components/Button/TextButton';
import { useToast } from '../../components/Feedback/useToast';
import CodeInput, { CODE_LENGTH } from '../../components/Input/CodeInput';
import FieldError from '../../components/Input/FieldError';
import Footer from '../../components/Layout/Footer';
import ScrollContent from '../../components/Layout/ScrollContent';
import { describeError } from '../../i18n/formatText';
import { useRequestCode, useVerifyCode } from '../../store/api/accountApi';
import { hasErrorCode } from '../../store/api/ApiError';
import StepIntroduction from './StepIntroduction';

const RESEND_DELAY_SECONDS = 30;

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export default function CodeStep({
  email,
  onChangeEmail,
  onSignedIn,
}: CodeStepProps) {
  const { t } = useTranslation();
  const verifyCode = useVerifyCode(email);
  const [code, setCode] = useState('');

  function submit(digits: string): void {
    verifyCode.mutate(digits, {
      onSuccess: onSignedIn,
      onError: error => hasErrorCode(error, 'invalid_code') && setCode(''),
    });
  }

  function changeCode(digits: string): void {
    if (digits === code || verifyCode.isPending) {
      return;
    }
    setCode(digits);
    verifyCode.reset();
    if (digits.length === CODE_LENGTH) {
      submit(digits);
    }
  }

  return (
    <>
      <ScrollContent>
        <StepIntroduction
          title={t('signIn.codeTitle')}
          hint={t('signIn.codeHint', { email })}
        />
        <CodeInput
          label={t('signIn.code')}
          value={code}
          onChange={changeCode}
          isInvalid={verifyCode.isError}
        />
        <FieldError
          message={verifyCode.error && describeError(verifyCode.error)}
        />
        <View className="flex-row justify-between">
          <TextButton label={t('signIn.changeEmail')} onPress={onChangeEmail} />
          <ResendButton email={email} />
        </View>
      </ScrollContent>
      <Footer>
        <Button
          label={t('signIn.title')}
          isDisabled={code.length < CODE_LENGTH}
          isPending={verifyCode.isPending}
          onPress={() => submit(code)}
        />
      </Footer>
    </>
  );
}

function ResendButton({ email }: Pick<CodeStepProps, 'email'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const requestCode = useRequestCode();
  const [seconds, setSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    if (seconds > 0) {
      const timer = setTimeout(() => setSeconds(seconds - 1), 1000);
      return () => clearTimeout(timer);
    }
  }, [seconds]);

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess() {
        setSeconds(RESEND_DELAY_SECONDS);
        toast.showSuccess(t('signIn.resent'));
      },
      onError: toast.showError,
    });
  }

  return (
    <TextButton
      label={
        seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')
      }
      isDisabled={seconds > 0 || requestCode.isPending}
      onPress={resendCode}
    />
  );
}
