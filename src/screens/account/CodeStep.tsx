import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CODE_LENGTH, CodeField } from './CodeField';
import { SignInIllustration } from './SignInIllustration';
import { useCountdown } from './useCountdown';
import { hasErrorCode } from '../../api/apiError';
import { describeError } from '../../api/describeError';
import type { CodeDelivery } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { FormScrollView } from '../../components/layout/FormScrollView';
import { useServices } from '../../hooks/useServices';
import type { Account } from '../../store/sessionStore';
import { SPACING } from '../../theme';
import { formatDuration } from '../../utils/formatTime';

interface CodeStepProps {
  email: string;
  delivery: CodeDelivery;
  onVerified: (account: Account) => void;
  onChangeEmail: () => void;
}

export function CodeStep({
  email,
  delivery,
  onVerified,
  onChangeEmail,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { api, accounts } = useServices();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [resendDelayS, restartCountdown] = useCountdown(delivery.resendDelayS);

  const verification = useMutation({
    mutationFn: (submittedCode: string) => accounts.signIn(email, submittedCode),
    onError(error) {
      setErrorMessage(describeError(error));
      if (hasErrorCode(error, 'code_incorrect', 'code_expired')) setCode('');
    },
  });
  const resend = useMutation({
    mutationFn: () => api.requestCode(email),
    onSuccess() {
      setCode('');
      setErrorMessage(null);
      restartCountdown();
    },
    onError: (error) => setErrorMessage(describeError(error)),
  });

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < CODE_LENGTH) setErrorMessage(t('account.code.incomplete'));
    else verification.mutate(submittedCode, { onSuccess: onVerified });
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending) return;
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  const hint = t(resend.isSuccess ? 'account.code.resentHint' : 'account.code.hint', {
    minutes: Math.round(delivery.expiresInS / 60),
  });

  return (
    <FormScrollView
      illustration={<SignInIllustration icon="envelope-open-text" />}
      title={t('account.code.title')}
      message={t('account.code.message', { email })}
    >
      <View style={styles.field}>
        <CodeField code={code} hasError={errorMessage !== null} onChange={changeCode} />
        {errorMessage === null ? (
          <AppText variant="secondary" color="textMuted">
            {hint}
          </AppText>
        ) : (
          <FieldError message={errorMessage} />
        )}
      </View>
      <Button
        label={t('account.code.submit')}
        isLoading={verification.isPending}
        onPress={() => submitCode(code)}
      />
      <View style={styles.links}>
        {resendDelayS > 0 ? (
          <AppText variant="secondary" color="textMuted" style={styles.countdown}>
            {t('account.code.resendCountdown', { time: formatDuration(resendDelayS) })}
          </AppText>
        ) : (
          <Button
            label={t('account.code.resend')}
            variant="link"
            size="compact"
            isLoading={resend.isPending}
            onPress={() => resend.mutate()}
          />
        )}
        <Button
          label={t('account.code.changeEmail')}
          variant="link"
          size="compact"
          isDisabled={verification.isPending}
          onPress={onChangeEmail}
        />
      </View>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  countdown: { paddingHorizontal: SPACING.lg, fontVariant: ['tabular-nums'] },
});
