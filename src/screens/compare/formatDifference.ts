import { classifyTimeDifference } from '../../domain/comparison/sectors';
import type { Outcome } from '../../domain/comparison/types';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';
import { formatNumber } from '../../utils/formatMeasurement';
import { formatPreciseDuration } from '../../utils/formatTime';

const OUTCOME_TONES: Record<Outcome, Tone> = {
  faster: 'positive',
  slower: 'negative',
  equal: 'textMuted',
};

export interface Difference {
  text: string;
  tone: Tone;
}

/** The size of a time difference: "3.4 s", or "1:03.4" from one minute. */
export function formatGap(timeDifferenceS: number): string {
  const durationS = Math.abs(timeDifferenceS);
  return durationS < 60
    ? i18n.t('common.units.seconds', { value: formatNumber(durationS, 1) })
    : formatPreciseDuration(durationS);
}

/** In words: "3.4 s faster". */
export function describeTimeDifference(timeDifferenceS: number): Difference {
  const outcome = classifyTimeDifference(timeDifferenceS);
  return {
    text: i18n.t(`compare.difference.${outcome}`, { duration: formatGap(timeDifferenceS) }),
    tone: OUTCOME_TONES[outcome],
  };
}
