import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LocalRunRow } from '../../components/run/LocalRunRow';
import { Touchable } from '../../components/Touchable';
import type { StoredRun } from '../../database/runTypes';
import { useDeleteRun } from '../../hooks/useDeleteRun';
import { createStylesHook, SPACING } from '../../theme';

/** Swiping left reveals Delete. Run Detail's menu has the same action. */
export const SwipeableRunRow = memo(function SwipeableRunRow({
  run,
}: {
  run: StoredRun;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const deleteRun = useDeleteRun();
  const [isSwiped, setIsSwiped] = useState(false);

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-label={t('runs.deleteNamed', { name: run.name })}
          onPress={() => {
            swipeable.close();
            void deleteRun(run);
          }}
          style={styles.action}
        >
          <Icon name="trash-alt" color="background" />
          <AppText variant="secondaryStrong" color="background" aria-hidden>
            {t('common.delete')}
          </AppText>
        </Touchable>
      )}
    >
      <LocalRunRow run={run} ignoresPress={isSwiped} />
    </ReanimatedSwipeable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  action: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.negative,
  },
}));
