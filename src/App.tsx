import './global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';

import { initializeApp } from '@/features/shell/initializeApp';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';

const routes = require.context('./app');

/** Returns the root component. An entry module calls it once, while it loads. */
export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();
  initializeApp(services);

  return function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  };
}
