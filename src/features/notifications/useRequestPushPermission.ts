import AsyncStorage from '@react-native-async-storage/async-storage';

import { useServices } from '@/services/ServicesContext';

import { usePushPermission } from './usePushPermission';

const HAS_PROMPTED_KEY = 'basta.hasPromptedForPush';

/**
 * Returns the function to call after each message or listing. It shows the system prompt once per
 * installation; Android would otherwise show it again after a refusal.
 */
export function useRequestPushPermission(): () => void {
  const { crashReporter } = useServices();
  const { status, requestPermission } = usePushPermission();

  const promptOnce = async (): Promise<void> => {
    if (status !== 'requestable' || (await AsyncStorage.getItem(HAS_PROMPTED_KEY))) return;
    await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
    requestPermission();
  };
  return () => void promptOnce().catch(crashReporter.recordError);
}
