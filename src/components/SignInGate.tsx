import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import type { IconName } from './Icon';
import { ScreenScrollView } from './layout/ScreenScrollView';
import { Skeleton } from './Skeleton';
import { StateCard } from './StateCard';
import { useSession } from '../hooks/useSession';
import { useRootNavigation } from '../navigation/useRootNavigation';

interface SignInGateProps {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

/** Renders `children` for a signed-in rider, and otherwise a card that leads to sign-in. */
export function SignInGate({ children, ...cardProps }: SignInGateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { status } = useSession();

  if (status === 'signedIn') return <>{children}</>;
  return (
    <ScreenScrollView>
      {status === 'restoring' ? (
        <Skeleton />
      ) : (
        <StateCard {...cardProps}>
          <Button
            label={t(status === 'signedOut' ? 'account.signIn' : 'account.chooseDisplayName')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </StateCard>
      )}
    </ScreenScrollView>
  );
}
