import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../components/Button';
import { useSession } from '../../hooks/useSession';
import { useUploadRun } from '../../hooks/useUploadRun';
import { useRootNavigation } from '../../navigation/useRootNavigation';

interface UploadButtonProps {
  runId: string;
  style: StyleProp<ViewStyle>;
}

export function UploadButton({ runId, style }: UploadButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { status, account } = useSession();
  const uploadRun = useUploadRun();

  function handlePress(): void {
    if (account && status === 'signedIn') void uploadRun({ runId, ownerUid: account.uid });
    else navigation.navigate('SignIn');
  }

  return (
    <Button
      label={t(account ? 'upload.action' : 'upload.signIn')}
      icon="cloud-upload-alt"
      variant={account ? 'secondary' : 'muted'}
      onPress={handlePress}
      style={style}
    />
  );
}
