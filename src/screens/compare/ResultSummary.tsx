import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ComparedRun, RunPair } from './comparedRun';
import { describeDecisiveCorner, describeSharedPart } from './describeResult';
import { describeTimeDifference } from './formatDifference';
import { AppText } from '../../components/AppText';
import { classifyTimeDifference } from '../../domain/comparison/sectors';
import type { Comparison } from '../../domain/comparison/types';
import { useUnits } from '../../hooks/useSettings';
import { SPACING, type ColorName } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';

interface ResultProps {
  pair: RunPair;
  comparison: Comparison;
}

function RunName({ run, color }: { run: ComparedRun; color: ColorName }): ReactElement {
  return (
    <AppText variant="secondaryStrong" color={color} numberOfLines={1} style={styles.runName}>
      {joinDetails(run.riderName, run.name)}
    </AppText>
  );
}

function Headline({ pair, comparison }: ResultProps): ReactElement {
  const { t } = useTranslation();
  const { riderName } = pair.base;
  if (classifyTimeDifference(comparison.timeDifferenceS) === 'equal') {
    return (
      <AppText role="heading" variant="headline">
        {t('compare.result.equal')}
      </AppText>
    );
  }

  const difference = describeTimeDifference(comparison.timeDifferenceS);
  return (
    <AppText role="heading" variant="headline">
      {riderName
        ? t('compare.result.riderSubject', { name: riderName })
        : t('compare.result.ownSubject')}{' '}
      <AppText variant="headline" color={difference.tone}>
        {difference.text}
      </AppText>
    </AppText>
  );
}

export function ResultSummary({ pair, comparison }: ResultProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const notes = [
    describeSharedPart(pair, comparison, units),
    describeDecisiveCorner(comparison.timeDifferenceS, comparison.corners),
  ];
  return (
    <View style={styles.summary}>
      <View style={styles.runNames}>
        <RunName run={pair.base} color="accent" />
        <AppText variant="secondary" color="textMuted">
          {t('compare.versus')}
        </AppText>
        <RunName run={pair.other} color="info" />
      </View>
      <Headline pair={pair} comparison={comparison} />
      {notes.filter(Boolean).map((note) => (
        <AppText key={note} variant="secondary" color="textMuted">
          {note}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  runNames: { flexDirection: 'row', gap: SPACING.xs },
  runName: { flexShrink: 1, maxWidth: '60%' },
});
