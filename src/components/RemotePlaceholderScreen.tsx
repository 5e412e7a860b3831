import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScrollView } from './layout/ScreenScrollView';
import { StackScreen } from './layout/StackScreen';
import { RemoteQueryState } from './RemoteQueryState';
import { SignInGate } from './SignInGate';
import { StateCard } from './StateCard';
import { hasErrorCode } from '../api/apiError';
import { DoneButton } from './layout/DoneButton';

interface RemotePlaceholderScreenProps {
  resource: 'spot' | 'publicRun';
  query: { error: Error | null; refetch: () => unknown };
}

/** The signed-out, loading, error and not-found states of a spot or a public run. */
export function RemotePlaceholderScreen({
  resource,
  query,
}: RemotePlaceholderScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t(`spots.${resource}.title`)}>
      <SignInGate
        icon="map-marked-alt"
        title={t(`spots.${resource}.signedOut`)}
        message={t('spots.signedOut.message')}
      >
        <ScreenScrollView>
          {hasErrorCode(query.error, 'not_found') ? (
            <StateCard
              icon="map-signs"
              tone="textMuted"
              title={t(`spots.${resource}.missing`)}
              message={t(`spots.${resource}.missingMessage`)}
            >
              <DoneButton />
            </StateCard>
          ) : (
            <RemoteQueryState query={query} />
          )}
        </ScreenScrollView>
      </SignInGate>
    </StackScreen>
  );
}
