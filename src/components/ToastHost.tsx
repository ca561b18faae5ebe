import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Text } from './Text';
import { hideToast, useToastStore } from './toastStore';
import { useAnnouncement } from './useAnnouncement';

const tones = {
  success: { className: 'bg-foreground', color: 'background', icon: CircleCheck, durationMs: 2500 },
  error: { className: 'bg-danger', color: 'on-danger', icon: CircleAlert, durationMs: 5000 },
} as const;

/** Shows the current toast at the top, where neither the keyboard nor a sheet covers it. */
export function ToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(hideToast, tones[toast.tone].durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  const { className, color, icon } = tones[toast.tone];
  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      pointerEvents="none"
      style={{ position: 'absolute', top: insets.top + 8, left: 16, right: 16 }}
    >
      <View
        className={clsx(
          'max-w-full flex-row items-center gap-2.5 self-center rounded-card px-4 py-3',
          className,
        )}
      >
        <Icon icon={icon} size={19} color={color} />
        <Text role="status" weight="semibold" color={color} className="shrink">
          {toast.message}
        </Text>
      </View>
    </Animated.View>
  );
}
