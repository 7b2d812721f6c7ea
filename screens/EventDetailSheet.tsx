import BottomSheet, { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useCallback, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@components/ui/ErrorBoundary';
import type { HazardEvent } from '@lib/model/event';
import { closeEvent, markSheetLeaving, useOpenEvent } from '@stores/openEvent';
import { colors, column, motion, radius, space } from '@theme/tokens';
import { EventDetail } from './eventDetail/EventDetail';

/** Props for the sheet. If an event is opened while it slides away, it comes back up with that event. */
function useSheetClosing() {
  const ref = useRef<BottomSheet>(null);
  const slidAway = useRef(false);

  const onAnimate = useCallback((_from: number, to: number) => {
    slidAway.current = to < 0;
    markSheetLeaving(to < 0);
  }, []);

  const onClose = useCallback(() => {
    const reopened = slidAway.current && !useOpenEvent.getState().leaving;
    slidAway.current = false;
    if (reopened) ref.current?.expand();
    else closeEvent();
  }, []);

  return { ref, onAnimate, onClose };
}

const FULL_HEIGHT = ['100%'];
const SLIDE = { duration: motion.calm };

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.7}
    accessibilityLabel="Dismiss event"
  />
);

export function EventDetailSheet({ event }: { event: HazardEvent }) {
  const covered = useOpenEvent((state) => state.covered);
  const fade = useAnimatedStyle(() => ({ opacity: withTiming(covered ? 0 : 1, SLIDE) }));
  const insets = useSafeAreaInsets();
  const closing = useSheetClosing();
  return (
    <Animated.View
      aria-hidden={covered}
      style={[StyleSheet.absoluteFill, covered ? styles.behind : styles.inFront, fade]}
    >
      <BottomSheet
        {...closing}
        snapPoints={FULL_HEIGHT}
        topInset={insets.top + space.md}
        enableDynamicSizing={false}
        enablePanDownToClose
        animationConfigs={SLIDE}
        backdropComponent={Backdrop}
        backgroundComponent={null}
        handleComponent={null}
        // Left accessible, the whole sheet is read as one unnamed slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <View testID="event-detail" role="dialog" aria-modal aria-label={event.title} style={styles.sheet}>
          <ErrorBoundary key={event.id}>
            <EventDetail opened={event} />
          </ErrorBoundary>
        </View>
      </BottomSheet>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  inFront: { pointerEvents: 'box-none' },
  // A browser still lets the sheet's own parts take touches. On a phone, a new order would mount the map again.
  behind: { pointerEvents: 'none', ...Platform.select({ web: { zIndex: -1 } }) },
  sheet: {
    ...column,
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
});
