import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DialogFrame } from './DialogFrame';
import { isWithinLimit, type TextLimit } from '../../domain/limits';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { TextField } from '../TextField';

interface TextInputDialogProps {
  title: string;
  label: string;
  initialText: string;
  limit: TextLimit;
  /** Receives trimmed text within `limit`. The parent closes the dialog once the text is saved. */
  onSubmit: (text: string) => void;
  onClose: () => void;
  isSaving?: boolean;
  errorMessage?: string | null;
}

export function TextInputDialog({
  title,
  label,
  initialText,
  limit,
  onSubmit,
  onClose,
  isSaving,
  errorMessage,
}: TextInputDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [text, setText] = useState(initialText);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isValid = isWithinLimit(text, limit);

  function submitText(): void {
    setWasSubmitted(true);
    if (isValid) onSubmit(text.trim());
  }

  // A saved run can open above this screen. The dialog returns with its text afterwards.
  if (!isFocused) return null;

  return (
    <DialogFrame onDismiss={onClose}>
      <AppText role="heading" variant="header">
        {title}
      </AppText>
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        errorMessage={
          wasSubmitted && !isValid ? t('common.lengthLimit', { ...limit }) : errorMessage
        }
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <View style={styles.actions}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={onClose}
          style={styles.action}
        />
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={submitText}
          style={styles.action}
        />
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
