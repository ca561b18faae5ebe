import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

import { type Launch, launchApp } from './launchApp';

/** Returns `null` until the app has launched. A failure is thrown to the error boundary. */
export function useLaunch(): Launch | null {
  const services = useServices();
  const [launch, setLaunch] = useState<Launch | null>(null);
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    launchApp(services).then(setLaunch, setError);
  }, [services]);

  if (error) throw error;
  return launch;
}
