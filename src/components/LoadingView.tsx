import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const DIMMED_OPACITY = 0.55;
const PULSE_DURATION_MS = 800;

interface LoadingViewProps {
  children: ReactNode;
}

/** Pulses the skeletons inside it together, and reads as one progress indicator. */
export function LoadingView({ children }: LoadingViewProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(DIMMED_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ flexGrow: 1, flexShrink: 1, overflow: 'hidden' }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}
