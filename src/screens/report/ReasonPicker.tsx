import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportReason } from '../../api/types';
import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { RowGroup } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { createStylesHook, RADIUS, SPACING } from '../../theme';

const REASONS: ReportReason[] = ['cheating', 'offensive', 'dangerous', 'other'];

interface ReasonPickerProps {
  reason: ReportReason | null;
  errorMessage: string | null;
  onChange: (reason: ReportReason) => void;
}

export function ReasonPicker({ reason, errorMessage, onChange }: ReasonPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('friends.report.reasonLabel')} style={styles.picker}>
      <RowGroup>
        {REASONS.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === reason}
            onPress={() => onChange(option)}
            style={styles.option}
          >
            <View style={[styles.mark, option === reason && styles.checkedMark]} />
            <AppText variant="bodyStrong" style={styles.label}>
              {t(`friends.report.reasons.${option}`)}
            </AppText>
          </Touchable>
        ))}
      </RowGroup>
      {errorMessage !== null && <FieldError message={errorMessage} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  picker: { gap: SPACING.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
  },
  mark: {
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: colors.textMuted,
    borderRadius: RADIUS.pill,
  },
  checkedMark: { borderWidth: 7, borderColor: colors.accent },
  label: { flex: 1 },
}));
