import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { CandidateRow } from './CandidateRow';
import { ImportSummaryCard } from './ImportSummaryCard';
import { useSaveImport } from './useSaveImport';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardListItem } from '../../components/Card';
import { useScreenContentStyle } from '../../components/layout/Screen';
import { RowGroup } from '../../components/Row';
import { SportRow } from '../../components/run/SportPicker';
import { SectionTitle } from '../../components/SectionTitle';
import { useSettings } from '../../hooks/useSettings';
import type { ImportCandidate, ImportPreview } from '../../services/gpx/gpxImport';
import { createStylesHook, SCREEN_MARGIN, SPACING } from '../../theme';

export function ImportReview({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentStyle = useScreenContentStyle();
  const settings = useSettings();
  const saveImport = useSaveImport();
  const candidates = preview.candidates.filter((candidate) => !candidate.isDuplicate);
  const duplicateCount = preview.candidates.length - candidates.length;
  const [sport, setSport] = useState(preview.suggestedSport ?? settings.sport);
  const [selection, setSelection] = useState(() => new Set(candidates));
  const isEverythingSelected = selection.size === candidates.length;

  function toggleCandidate(candidate: ImportCandidate): void {
    const nextSelection = new Set(selection);
    if (selection.has(candidate)) nextSelection.delete(candidate);
    else nextSelection.add(candidate);
    setSelection(nextSelection);
  }

  const header = (
    <>
      <View style={styles.cards}>
        <ImportSummaryCard preview={preview} />
        {duplicateCount > 0 && (
          <Banner
            icon="check"
            tone="positive"
            message={t('gpx.duplicates', { count: duplicateCount })}
          />
        )}
        {candidates.some((candidate) => candidate.sport === null) && (
          <RowGroup>
            <SportRow sport={sport} onChange={setSport} />
          </RowGroup>
        )}
      </View>
      <View style={styles.selectionBar}>
        <SectionTitle
          title={t('gpx.selectedCount', { selected: selection.size, total: candidates.length })}
        />
        <Button
          label={t(isEverythingSelected ? 'gpx.selectNone' : 'gpx.selectAll')}
          variant="link"
          size="compact"
          style={styles.selectionButton}
          onPress={() => setSelection(new Set(isEverythingSelected ? [] : candidates))}
        />
      </View>
    </>
  );

  return (
    <>
      <FlatList
        data={candidates}
        keyExtractor={(candidate) => candidate.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        renderItem={({ item: candidate, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === candidates.length - 1}>
            <CandidateRow
              candidate={candidate}
              isSelected={selection.has(candidate)}
              onToggle={() => toggleCandidate(candidate)}
            />
          </CardListItem>
        )}
      />
      <View style={[contentStyle, styles.footer]}>
        <Button
          label={t('gpx.save', { count: selection.size })}
          isDisabled={selection.size === 0 || saveImport.isSuccess}
          isLoading={saveImport.isPending}
          onPress={() => saveImport.mutate({ candidates: [...selection], sport })}
        />
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  cards: { gap: SPACING.md },
  selectionBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.xs,
  },
  selectionButton: { paddingHorizontal: SPACING.xs },
  footer: { flexGrow: 0, paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
