import { useWindowDimensions } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type { Services } from './services/types';
import { UpslopeApp } from './UpslopeApp';

/** The app with the device's own safe-area insets and font scale. */
export function PhoneRoot({ services }: { services: Services }) {
  const { fontScale } = useWindowDimensions();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <UpslopeApp services={services} fontScale={fontScale} />
    </SafeAreaProvider>
  );
}
