import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconChip } from './IconChip';
import { SectionTitle } from './SectionTitle';
import { Touchable } from './Touchable';
import { createStylesHook, SPACING, type Tone } from '../theme';

interface RowProps {
  icon: IconName;
  title: string;
  tone?: Tone;
  description?: string;
  value?: string;
  /** A control at the end of the row. Replaces the chevron of a row with `onPress`. */
  accessory?: ReactNode;
  onPress?: () => void;
  /** A full-width control below the title. */
  children?: ReactNode;
}

export function Row({
  icon,
  title,
  tone,
  description,
  value,
  accessory,
  onPress,
  children,
}: RowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <View style={styles.line}>
      <IconChip icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {accessory ?? (onPress && <Icon name="chevron-right" color="textMuted" size={12} />)}
    </View>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>
      {content}
      {children}
    </View>
  );
}

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card with a divider between each pair of its direct children. */
export function RowGroup({ title, children }: RowGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      <Card style={styles.group}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
  group: { padding: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
