import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountRow } from './DeleteAccountRow';
import { ProfileRow } from './ProfileRow';
import { Row, RowGroup } from '../../components/Row';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { showDialog } from '../../store/dialogStore';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { accounts } = useServices();
  const { account } = useSession();

  async function confirmSignOut(): Promise<void> {
    const actionId = await showDialog({
      icon: 'sign-out-alt',
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      actions: [{ id: 'signOut', label: t('account.signOut.confirm') }],
    });
    if (actionId !== null) await accounts.signOut();
  }

  if (account === null) {
    return (
      <RowGroup title={t('account.settings.title')}>
        <Row
          icon="user"
          title={t('account.signIn')}
          description={t('account.settings.signInDescription')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </RowGroup>
    );
  }

  return (
    <RowGroup title={t('account.settings.title')}>
      {account.displayName === null ? (
        <Row
          icon="user-edit"
          title={t('account.chooseDisplayName')}
          description={t('account.settings.displayNameDescription')}
          onPress={() => navigation.navigate('SignIn')}
        />
      ) : (
        <ProfileRow displayName={account.displayName} email={account.email} />
      )}
      <Row
        icon="cloud-upload-alt"
        tone="info"
        title={t('account.myUploads.title')}
        onPress={() => navigation.navigate('MyUploads')}
      />
      <Row
        icon="ban"
        title={t('account.blockedRiders.title')}
        onPress={() => navigation.navigate('BlockedRiders')}
      />
      <Row
        icon="sign-out-alt"
        tone="textMuted"
        title={t('account.signOut.action')}
        onPress={confirmSignOut}
      />
      <DeleteAccountRow uid={account.uid} />
    </RowGroup>
  );
}
