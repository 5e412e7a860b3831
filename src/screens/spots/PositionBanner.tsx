import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PositionProblem } from './useRiderPosition';
import { Banner } from '../../components/Banner';
import { useServices } from '../../hooks/useServices';
import { requestLocationAccess } from '../../services/locationAccess';
import { SPACING } from '../../theme';

interface PositionBannerProps {
  /** Names the spots that are shown instead. */
  title: string;
  problem: PositionProblem;
  onRetry: () => unknown;
}

/** Says why Near me has no position, and offers the remedy. */
export function PositionBanner({ title, problem, onRetry }: PositionBannerProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();

  async function resolveProblem(): Promise<unknown> {
    switch (problem) {
      case 'needsForeground':
        // Declining the disclosure skips the background permission, which only Arm needs.
        await requestLocationAccess(services, async () => false);
        return onRetry();
      case 'foregroundDenied':
        return services.systemSettings.openAppSettings();
      case 'servicesDisabled':
        return services.systemSettings.openLocationSettings();
      case 'noPosition':
        return onRetry();
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: resolveProblem,
    onError: (error) => services.crashReporter.reportError(error),
  });
  const action = { label: t(`spots.fallback.${problem}.action`), onPress: () => mutate() };

  return (
    <View style={styles.banner}>
      <Banner
        icon="location-arrow"
        tone="info"
        title={title}
        message={t(isPending ? 'spots.fallback.locating' : `spots.fallback.${problem}.message`)}
        actions={isPending ? undefined : [action]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
