import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInGate } from '../../components/SignInGate';

export function FriendsSignInGate({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <SignInGate
      icon="user-friends"
      title={t('friends.signedOut.title')}
      message={t('friends.signedOut.message')}
    >
      {children}
    </SignInGate>
  );
}
