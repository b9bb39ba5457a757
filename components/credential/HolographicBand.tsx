import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';

import { colors, radii } from '@/constants/theme';
import { useReduceMotion } from '@/hooks/useReduceMotion';

const { auroraTeal, auroraBlue, auroraViolet, lightPage } = colors;
const AURORA_COLORS = [auroraTeal, auroraBlue, auroraViolet, auroraTeal, auroraBlue] as const;
const HIGHLIGHT_COLORS = [`${lightPage}00`, `${lightPage}B3`, `${lightPage}00`] as const;
const HORIZONTAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

const HAS_NATIVE_DRIVER = Platform.OS !== 'web';
const AURORA_PERIOD_MS = 6200;
const HIGHLIGHT_PERIOD_MS = 3800;
// The motion is what tells a live screen from a screenshot, so Reduce Motion only slows it.
const REDUCED_MOTION_SLOWDOWN = 3;
const HIGHLIGHT_WIDTH = 90;
const RIPPLE_DIAMETER = 320;
const RIPPLE_DURATION_MS = 900;

/** A value that moves from `start` to `end` and back for as long as the component is mounted. */
function useOscillation(
  start: number,
  end: number,
  durationMs: number,
): Animated.AnimatedInterpolation<number> {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    // A loop of one timing runs natively; a loop of a sequence would wait for JavaScript.
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: durationMs,
        easing: Easing.linear,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [progress, durationMs]);
  return progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [start, end, start] });
}

/** Fills its parent. It moves, unlike a screenshot, and answers a touch, unlike a recording. */
export function HolographicBand(): ReactNode {
  const { width } = useWindowDimensions();
  const slowdown = useReduceMotion() ? REDUCED_MOTION_SLOWDOWN : 1;
  const auroraX = useOscillation(0, -width, AURORA_PERIOD_MS * slowdown);
  const highlightX = useOscillation(0, width - HIGHLIGHT_WIDTH, HIGHLIGHT_PERIOD_MS * slowdown);
  const [rippleCenter] = useState(() => new Animated.ValueXY());
  const [rippleProgress] = useState(() => new Animated.Value(1));

  function startRipple({ nativeEvent }: GestureResponderEvent): void {
    rippleCenter.setValue({ x: nativeEvent.locationX, y: nativeEvent.locationY });
    rippleProgress.setValue(0);
    Animated.timing(rippleProgress, {
      toValue: 1,
      duration: RIPPLE_DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();
  }

  const rippleStyle = {
    opacity: rippleProgress.interpolate({ inputRange: [0, 0.6, 1], outputRange: [1, 0.8, 0] }),
    transform: [
      ...rippleCenter.getTranslateTransform(),
      { scale: rippleProgress.interpolate({ inputRange: [0, 1], outputRange: [0.1, 1] }) },
    ],
  };

  return (
    <View
      testID="holographic-band"
      style={styles.band}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startRipple}
    >
      <Animated.View
        style={[styles.layer, { width: 2 * width, transform: [{ translateX: auroraX }] }]}
      >
        <LinearGradient colors={AURORA_COLORS} {...HORIZONTAL} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        style={[styles.layer, { width: HIGHLIGHT_WIDTH, transform: [{ translateX: highlightX }] }]}
      >
        <LinearGradient colors={HIGHLIGHT_COLORS} {...HORIZONTAL} style={styles.highlight} />
      </Animated.View>
      <Animated.View testID="touch-ripple" style={[styles.ripple, rippleStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-only' },
  layer: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  highlight: { flex: 1, marginVertical: -40, transform: [{ rotate: '20deg' }] },
  ripple: {
    position: 'absolute',
    top: -RIPPLE_DIAMETER / 2,
    left: -RIPPLE_DIAMETER / 2,
    width: RIPPLE_DIAMETER,
    height: RIPPLE_DIAMETER,
    borderRadius: radii.capsule,
    borderWidth: 48,
    borderColor: lightPage,
  },
});
