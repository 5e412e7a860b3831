import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInIllustration } from './SignInIllustration';
import { hasErrorCode } from '../../api/apiError';
import { describeError } from '../../api/describeError';
import type { CodeDelivery } from '../../api/types';
import { Button } from '../../components/Button';
import { FormScrollView } from '../../components/layout/FormScrollView';
import { TextField } from '../../components/TextField';
import { useServices } from '../../hooks/useServices';

/** Catches typing mistakes without a request. The server validates the address in full. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string, delivery: CodeDelivery) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const [text, setText] = useState(initialEmail);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const codeRequest = useMutation({ mutationFn: (email: string) => api.requestCode(email) });

  function handleError(error: Error): void {
    const isInvalid = hasErrorCode(error, 'invalid_request');
    setErrorMessage(isInvalid ? t('account.email.invalid') : describeError(error));
  }

  function submitEmail(): void {
    const email = text.trim();
    const isValid = EMAIL_PATTERN.test(email);
    setErrorMessage(isValid ? null : t('account.email.invalid'));
    if (!isValid || codeRequest.isPending) return;
    codeRequest.mutate(email, {
      onSuccess: (delivery) => onCodeSent(email, delivery),
      onError: handleError,
    });
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
  }

  return (
    <FormScrollView
      illustration={<SignInIllustration icon="medal" />}
      title={t('account.email.title')}
      message={t('account.email.message')}
    >
      <TextField
        label={t('account.email.label')}
        placeholder={t('account.email.placeholder')}
        hint={t('account.email.hint')}
        errorMessage={errorMessage}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        autoFocus
      />
      <Button
        label={t('account.email.submit')}
        isLoading={codeRequest.isPending}
        onPress={submitEmail}
      />
    </FormScrollView>
  );
}
