import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { App } from '@/App';
import { createDevServices } from './createDevServices';
import type { DevServices } from './DevServices';
import { launchOptions } from './launchOptions';
import { DevMenu } from './menu/DevMenu';

export function DevApp(): ReactElement {
  const [services, setServices] = useState<DevServices | null>(null);
  const [launchCount, setLaunchCount] = useState(0);

  /** A relaunch from the menu reuses the services, so that the fakes keep their state. */
  async function getServices(): Promise<DevServices> {
    if (services) return services;
    const createdServices = await createDevServices();
    setServices(createdServices);
    return createdServices;
  }

  return (
    <View style={styles.root}>
      <App key={launchCount} createServices={getServices} />
      {services && launchOptions.isMenuVisible && (
        <DevMenu services={services} onRelaunch={() => setLaunchCount(launchCount + 1)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
