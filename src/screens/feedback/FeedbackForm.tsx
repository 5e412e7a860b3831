import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { describeError } from '../../api/describeError';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormScrollView } from '../../components/layout/FormScrollView';
import { TextField } from '../../components/TextField';
import { countCharacters, isWithinLimit, TEXT_LIMITS } from '../../domain/limits';
import { useServices } from '../../hooks/useServices';
import { saveFeedbackDraft, sendFeedback } from '../../services/feedback';

interface FeedbackFormProps {
  initialDraft: string;
  onSent: () => void;
}

export function FeedbackForm({ initialDraft, onSent }: FeedbackFormProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [draft, setDraft] = useState(initialDraft);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const submission = useMutation({ mutationFn: () => sendFeedback(services, draft.trim()) });
  const counts = { characterCount: countCharacters(draft), max: TEXT_LIMITS.feedback.max };

  function changeDraft(text: string): void {
    setDraft(text);
    saveFeedbackDraft(services, text);
  }

  function submitDraft(): void {
    setWasSubmitted(true);
    if (!isWithinLimit(draft, TEXT_LIMITS.feedback)) return;
    Keyboard.dismiss();
    submission.mutate(undefined, { onSuccess: onSent });
  }

  function getValidationMessage(): string | null {
    if (counts.characterCount > counts.max) return t('feedback.tooLong', counts);
    return wasSubmitted && counts.characterCount === 0 ? t('feedback.empty') : null;
  }

  return (
    <FormScrollView title={t('feedback.heading')} message={t('feedback.message')}>
      <TextField
        label={t('feedback.label')}
        placeholder={t('feedback.placeholder')}
        hint={t('feedback.characterCount', counts)}
        errorMessage={getValidationMessage()}
        value={draft}
        onChangeText={changeDraft}
        readOnly={submission.isPending}
        multiline
      />
      {submission.error && (
        <Banner
          icon="exclamation-triangle"
          tone="negative"
          title={t('feedback.failedTitle')}
          message={describeError(submission.error)}
        />
      )}
      <Button
        label={t('feedback.submit')}
        icon="paper-plane"
        isLoading={submission.isPending}
        onPress={submitDraft}
      />
      <AppText variant="secondary" color="textMuted" align="center">
        {t('feedback.note')}
      </AppText>
    </FormScrollView>
  );
}
