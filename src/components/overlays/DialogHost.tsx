import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DialogFrame } from './DialogFrame';
import { closeDialog, useDialogStore } from '../../store/dialogStore';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconChip } from '../IconChip';

function dismissDialog(): void {
  closeDialog(null);
}

/** Renders the dialog that `showDialog` opened. */
export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const dialog = useDialogStore((state) => state.dialog);

  // On Android the store outlives the React tree while the location service runs.
  useEffect(() => dismissDialog, []);

  if (!dialog) return null;
  return (
    <DialogFrame onDismiss={dismissDialog}>
      <View style={styles.summary}>
        <IconChip icon={dialog.icon} tone={dialog.tone} size={56} />
        <AppText role="heading" variant="header" align="center">
          {dialog.title}
        </AppText>
        <AppText color="textMuted" align="center">
          {dialog.message}
        </AppText>
      </View>
      <View style={styles.actions}>
        {dialog.actions.map(({ id, label, variant }) => (
          <Button key={id} label={label} variant={variant} onPress={() => closeDialog(id)} />
        ))}
        <Button
          label={dialog.dismissLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={dismissDialog}
        />
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm },
  actions: { gap: SPACING.sm },
});
