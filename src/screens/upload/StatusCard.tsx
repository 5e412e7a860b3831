import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Row';

export interface StatusAction {
  label: string;
  onPress: () => void;
}

interface StatusCardProps {
  actions: StatusAction[];
  children: ReactNode;
}

/** One row above a line of text buttons. */
export function StatusCard({ actions, children }: StatusCardProps): ReactElement {
  return (
    <RowGroup>
      {children}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button
              key={action.label}
              variant="link"
              size="compact"
              style={styles.action}
              {...action}
            />
          ))}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1 },
});
