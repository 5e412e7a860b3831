import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconChip } from './IconChip';
import { SPACING, type Tone } from '../theme';

interface StateCardProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** The card of an empty or signed-out screen, centred in the space that is left. */
export function StateCard({ icon, title, message, tone, children }: StateCardProps): ReactElement {
  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <View style={styles.summary}>
          <IconChip icon={icon} tone={tone} size={76} />
          <AppText role="heading" variant="header" align="center" style={styles.title}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="textMuted" align="center">
              {message}
            </AppText>
          )}
        </View>
        {children !== undefined && <View style={styles.actions}>{children}</View>}
      </Card>
    </View>
  );
}

interface ErrorCardProps {
  message: string;
  onRetry: () => void;
  title?: string;
  icon?: IconName;
}

export function ErrorCard({
  message,
  onRetry,
  title,
  icon = 'exclamation-triangle',
}: ErrorCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateCard
      icon={icon}
      tone="negative"
      title={title ?? t('common.errorTitle')}
      message={message}
    >
      <Button label={t('common.retry')} icon="redo" variant="secondary" onPress={() => onRetry()} />
    </StateCard>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  card: { padding: SPACING.xl, paddingTop: SPACING.xxl, gap: SPACING.xl },
  summary: { alignItems: 'center', gap: SPACING.sm },
  title: { marginTop: SPACING.sm },
  actions: { gap: SPACING.sm },
});
