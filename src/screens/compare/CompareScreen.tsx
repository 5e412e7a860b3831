import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RunPair } from './comparedRun';
import { ComparedRunLoader } from './ComparedRunLoader';
import { ComparisonView } from './ComparisonView';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/layout/StackScreen';
import { compareRuns } from '../../domain/comparison/compareRuns';
import type { RootScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/joinDetails';

export function CompareScreen({ route }: RootScreenProps<'Compare'>): ReactElement {
  return (
    <ComparedRunLoader reference={route.params.base}>
      {(base) => (
        <ComparedRunLoader reference={route.params.other}>
          {(other) => <SwappableComparison base={base} other={other} />}
        </ComparedRunLoader>
      )}
    </ComparedRunLoader>
  );
}

function SwappableComparison(pickedPair: RunPair): ReactElement {
  const { t } = useTranslation();
  const [isSwapped, setIsSwapped] = useState(false);
  const base = isSwapped ? pickedPair.other : pickedPair.base;
  const other = isSwapped ? pickedPair.base : pickedPair.other;
  const comparison = useMemo(
    () => compareRuns(base.points, other.points),
    [base.points, other.points],
  );

  return (
    <StackScreen
      title={t('compare.title')}
      subtitle={joinDetails(
        base.spotName,
        t('compare.sharedRoute', { percent: Math.round(comparison.overlapRatio * 100) }),
      )}
      actions={
        <IconButton
          icon="exchange-alt"
          label={t('compare.swap')}
          onPress={() => setIsSwapped(!isSwapped)}
        />
      }
    >
      <ComparisonView key={base.id} pair={{ base, other }} comparison={comparison} />
    </StackScreen>
  );
}
