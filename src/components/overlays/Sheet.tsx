import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, RADIUS, SCREEN_MARGIN, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** False leaves the screen behind the sheet undimmed and usable. */
  hasBackdrop?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, hasBackdrop = true, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => modalRef.current?.present(), []);

  // The sheet is drawn above the navigator, so it would cover the next screen.
  useEffect(() => {
    if (!isFocused) onClose();
  }, [isFocused, onClose]);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function handleDismiss(): void {
    // The library also reports the end of the closing animation that follows an unmount.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      topInset={insets.top}
      onDismiss={handleDismiss}
      backdropComponent={hasBackdrop ? Backdrop : undefined}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView>
        <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <View style={styles.header}>
            <AppText role="heading" variant="header" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="times"
              color="textMuted"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 28px ${colors.scrim}`,
  },
  handle: { width: 40, backgroundColor: colors.strongBorder },
  content: { paddingHorizontal: SCREEN_MARGIN },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  title: { flex: 1 },
}));
