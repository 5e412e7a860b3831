import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedbackForm } from './FeedbackForm';
import { DoneButton } from '../../components/layout/DoneButton';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackScreen } from '../../components/layout/StackScreen';
import { LocalQueryState } from '../../components/LocalQueryState';
import { StateCard } from '../../components/StateCard';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { readFeedbackDraft } from '../../services/feedback';

export function FeedbackScreen({ route }: RootScreenProps<'Feedback'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [isSent, setIsSent] = useState(false);
  const draftQuery = useQuery({
    // `route.key` is new on each visit, so a cached draft from an earlier visit is never shown.
    queryKey: ['feedbackDraft', route.key],
    queryFn: () => readFeedbackDraft(services),
  });

  return (
    <StackScreen title={t('feedback.title')}>
      {draftQuery.data !== undefined && !isSent ? (
        <FeedbackForm initialDraft={draftQuery.data} onSent={() => setIsSent(true)} />
      ) : (
        <ScreenScrollView>
          {isSent ? (
            <StateCard
              icon="check"
              tone="positive"
              title={t('feedback.sentTitle')}
              message={t('feedback.sentMessage')}
            >
              <DoneButton />
            </StateCard>
          ) : (
            <LocalQueryState query={draftQuery} />
          )}
        </ScreenScrollView>
      )}
    </StackScreen>
  );
}
