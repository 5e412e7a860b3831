import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeError } from '../../api/describeError';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { TextInputDialog } from '../../components/overlays/TextInputDialog';
import { Touchable } from '../../components/Touchable';
import { TEXT_LIMITS } from '../../domain/limits';
import { useUpdateDisplayName } from '../../hooks/useUpdateDisplayName';
import { SPACING } from '../../theme';

interface ProfileRowProps {
  displayName: string;
  email: string;
}

/** The rider's name and address. Pressing it edits the name. */
export function ProfileRow({ displayName, email }: ProfileRowProps): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const update = useUpdateDisplayName();

  function closeEditor(): void {
    setIsEditing(false);
    update.reset();
  }

  return (
    <>
      <Touchable
        accessibilityHint={t('account.displayName.change')}
        onPress={() => setIsEditing(true)}
        style={styles.row}
      >
        <Avatar name={displayName} size={48} />
        <View style={styles.text}>
          <AppText variant="header" numberOfLines={2}>
            {displayName}
          </AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {email}
          </AppText>
        </View>
        <Icon name="pen" color="textMuted" size={12} />
      </Touchable>
      {isEditing && (
        <TextInputDialog
          title={t('account.displayName.change')}
          label={t('account.displayName.label')}
          initialText={displayName}
          limit={TEXT_LIMITS.displayName}
          isSaving={update.isPending}
          errorMessage={update.error && describeError(update.error)}
          onSubmit={(name) => update.mutate(name, { onSuccess: closeEditor })}
          onClose={closeEditor}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  text: { flex: 1 },
});
