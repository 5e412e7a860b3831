import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PairLabels } from './comparedRun';
import type { TableRow } from './tableRows';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SPACING, type ColorName } from '../../theme';

interface ComparisonTableProps {
  title: string;
  labels: PairLabels;
  rows: readonly TableRow[];
}

interface CellProps {
  text: string;
  color?: ColorName;
  isHeader?: boolean;
  isWide?: boolean;
}

function Cell({ text, color, isHeader = false, isWide = false }: CellProps): ReactElement {
  return (
    <AppText
      variant={isHeader ? 'label' : 'bodyStrong'}
      color={color}
      align="right"
      numberOfLines={1}
      adjustsFontSizeToFit={!isHeader}
      style={[isWide ? styles.wideCell : styles.cell, isHeader ? styles.header : styles.value]}
    >
      {text}
    </AppText>
  );
}

export function ComparisonTable({ title, labels, rows }: ComparisonTableProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText role="heading" variant="label" color="textMuted" style={styles.rowLabel}>
          {title}
        </AppText>
        <Cell isHeader text={labels.base} color="accent" />
        <Cell isHeader text={labels.other} color="info" />
        <Cell isHeader isWide text={t('compare.table.difference')} color="textMuted" />
      </View>
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          aria-label={t('compare.table.row', {
            ...row,
            difference: row.difference.text,
            baseName: labels.base,
            otherName: labels.other,
          })}
          style={styles.row}
        >
          <AppText variant="secondary" color="textMuted" style={styles.rowLabel}>
            {row.label}
          </AppText>
          <Cell text={row.base} />
          <Cell text={row.other} />
          <Cell isWide text={row.difference.text} color={row.difference.tone} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  rowLabel: { flex: 1.5 },
  cell: { flex: 1 },
  wideCell: { flex: 1.2 },
  value: { letterSpacing: -0.5, fontVariant: ['tabular-nums'] },
  header: { letterSpacing: 0 },
});
