import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

export const PANEL_COLORS = {
  background: '#05080F',
  control: '#1B2130',
  text: '#E5E7EB',
  muted: '#9CA3AF',
  highlight: '#38BDF8',
};

interface ControlButtonProps {
  label: string;
  onPress: () => void;
  isHighlighted?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function ControlButton({
  label,
  onPress,
  isHighlighted,
  isSelected,
  isDisabled,
}: ControlButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isSelected && styles.selected,
        isHighlighted && styles.highlighted,
        isDisabled && styles.disabled,
      ]}
    >
      <Text style={[styles.buttonLabel, isHighlighted && styles.highlightedLabel]}>{label}</Text>
    </Pressable>
  );
}

export function ControlGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text style={styles.groupTitle}>{title}</Text>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

interface ChoiceGroupProps<Value> {
  title: string;
  valuesByLabel: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceGroup<Value>({
  title,
  valuesByLabel,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <ControlGroup title={title}>
      {Object.entries(valuesByLabel).map(([label, option]) => (
        <ControlButton
          key={label}
          label={label}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ControlGroup>
  );
}

export function PanelText({ children }: { children: ReactNode }): ReactElement {
  return <Text style={styles.text}>{children}</Text>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: PANEL_COLORS.control,
    backgroundColor: PANEL_COLORS.control,
  },
  selected: { borderColor: PANEL_COLORS.highlight },
  highlighted: { backgroundColor: PANEL_COLORS.highlight },
  disabled: { opacity: 0.45 },
  buttonLabel: { color: PANEL_COLORS.text, fontSize: 13, fontWeight: '600' },
  highlightedLabel: { color: PANEL_COLORS.background },
  group: { gap: 6 },
  groupTitle: { color: PANEL_COLORS.muted, fontSize: 12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  text: { flexShrink: 1, color: PANEL_COLORS.text, fontSize: 13, lineHeight: 17 },
});
