import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Sheet } from './Sheet';
import { SPACING, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconChip } from '../IconChip';
import { Touchable } from '../Touchable';

export interface MenuItem {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Set it on every item of a single-choice menu. */
  isSelected?: boolean;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/** A list of actions or choices. Pressing one calls `onClose`, then the item's `onPress`. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {items.map(({ icon, label, onPress, tone, isSelected }) => (
        <Touchable
          key={label}
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          onPress={() => {
            onClose();
            onPress();
          }}
          style={styles.item}
        >
          <IconChip icon={icon} tone={tone} size={36} />
          <AppText
            variant="bodyStrong"
            color={tone === 'negative' ? 'negative' : 'text'}
            style={styles.label}
          >
            {label}
          </AppText>
          {isSelected && <Icon name="check" color="accent" />}
        </Touchable>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingRight: SPACING.xs,
  },
  label: { flex: 1 },
});
