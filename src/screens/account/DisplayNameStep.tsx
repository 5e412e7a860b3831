import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInIllustration } from './SignInIllustration';
import { describeError } from '../../api/describeError';
import { Button } from '../../components/Button';
import { FormScrollView } from '../../components/layout/FormScrollView';
import { TextField } from '../../components/TextField';
import { isWithinLimit, TEXT_LIMITS } from '../../domain/limits';
import { useUpdateDisplayName } from '../../hooks/useUpdateDisplayName';

interface DisplayNameStepProps {
  onSaved: (displayName: string) => void;
}

export function DisplayNameStep({ onSaved }: DisplayNameStepProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const update = useUpdateDisplayName();
  const isValid = isWithinLimit(text, TEXT_LIMITS.displayName);

  function submitName(): void {
    const displayName = text.trim();
    setWasSubmitted(true);
    if (isValid) update.mutate(displayName, { onSuccess: () => onSaved(displayName) });
  }

  return (
    <FormScrollView
      illustration={<SignInIllustration icon="user" />}
      title={t('account.displayName.title')}
      message={t('account.displayName.message')}
    >
      <TextField
        label={t('account.displayName.label')}
        hint={t('account.displayName.hint')}
        errorMessage={
          wasSubmitted && !isValid
            ? t('common.lengthLimit', TEXT_LIMITS.displayName)
            : update.error && describeError(update.error)
        }
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        autoComplete="nickname"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        autoFocus
      />
      <Button
        label={t('account.displayName.submit')}
        isLoading={update.isPending}
        onPress={submitName}
      />
    </FormScrollView>
  );
}
