import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { describeError } from '../../api/describeError';
import { Row } from '../../components/Row';
import { useServices } from '../../hooks/useServices';
import { showDialog } from '../../store/dialogStore';
import { showToast } from '../../store/toastStore';
import { useTheme } from '../../theme';

export function DeleteAccountRow({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { accounts } = useServices();
  const deletion = useMutation({
    mutationFn: () => accounts.deleteAccount(uid),
    onSuccess: () => showToast(t('account.deleteAccount.done'), 'positive'),
    onError: (error) =>
      showToast(t('account.deleteAccount.failed', { reason: describeError(error) }), 'negative'),
  });

  async function confirmDeletion(): Promise<void> {
    const actionId = await showDialog({
      icon: 'user-times',
      tone: 'negative',
      title: t('account.deleteAccount.title'),
      message: t('account.deleteAccount.message'),
      actions: [
        { id: 'delete', label: t('account.deleteAccount.confirm'), variant: 'destructive' },
      ],
    });
    if (actionId !== null) deletion.mutate();
  }

  return (
    <Row
      icon="user-times"
      tone="negative"
      title={t('account.deleteAccount.action')}
      accessory={deletion.isPending ? <ActivityIndicator color={colors.negative} /> : undefined}
      onPress={deletion.isPending ? undefined : confirmDeletion}
    />
  );
}
