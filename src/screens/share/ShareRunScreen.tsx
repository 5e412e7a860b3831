import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';

import { SHARE_CARD_SIZE_PX, ShareCard } from './ShareCard';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackScreen } from '../../components/layout/StackScreen';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { DARK_THEME, ThemeContext } from '../../theme';
import { RunLoader } from '../runDetail/RunLoader';

/** Shows the share card, and opens the share sheet as soon as the card can be captured. */
export function ShareRunScreen({ route }: RootScreenProps<'ShareRun'>): ReactElement {
  const { t } = useTranslation();
  const { sharing, crashReporter } = useServices();
  const cardRef = useRef<View>(null);
  const { mutate, status } = useMutation({
    async mutationFn(): Promise<void> {
      const uri = await sharing.captureView(cardRef, SHARE_CARD_SIZE_PX);
      await sharing.shareFile(uri, 'image/png');
    },
    onError: (error) => crashReporter.reportError(error),
  });
  const shareCard = useCallback(() => mutate(), [mutate]);

  return (
    <RunLoader runId={route.params.runId}>
      {(loadedRun) => (
        <StackScreen title={t('runs.detail.share')} subtitle={loadedRun.run.name}>
          <ScreenScrollView>
            {status === 'error' && (
              <Banner
                icon="exclamation-triangle"
                tone="negative"
                message={t('runs.share.failed')}
              />
            )}
            <Card style={styles.frame}>
              <ThemeContext value={DARK_THEME}>
                <ShareCard ref={cardRef} {...loadedRun} onCaptureReady={shareCard} />
              </ThemeContext>
            </Card>
            <Button
              label={t('runs.share.action')}
              icon="share-alt"
              isLoading={status === 'idle' || status === 'pending'}
              onPress={shareCard}
            />
          </ScreenScrollView>
        </StackScreen>
      )}
    </RunLoader>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0 },
});
