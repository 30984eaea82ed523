import { useEffect, useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { UrgentStrip } from '../../components/contacts/UrgentStrip';
import { LaunchView } from '../../components/LaunchView';
import { Screen } from '../../components/ui/Screen';

const SLOW_START_MS = 1500;

/** Shown while the directory opens. If that is slow, the emergency numbers do not wait for it. */
export function OpeningScreen(): ReactElement {
  const { device } = useServices();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => {
      setIsSlow(true);
      device.hideSplashScreen();
    }, SLOW_START_MS);
    return () => clearTimeout(timer);
  }, [device]);

  if (!isSlow) return <LaunchView />;
  return (
    <Screen footer={<UrgentStrip />}>
      <LaunchView />
    </Screen>
  );
}
