import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/useServices';

type CameraAccess = 'asking' | 'allowed' | 'refused' | 'unavailable';

/** Asks once, and looks again when the user comes back from Settings. */
export const useCameraAccess = () => {
  const { capture } = useServices();
  const [access, setAccess] = useState<CameraAccess>('asking');

  useEffect(() => {
    const fail = () => setAccess('unavailable');
    capture.requestCamera().then((allowed) => setAccess(allowed ? 'allowed' : 'refused'), fail);
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active')
        capture.hasCamera().then((allowed) => allowed && setAccess('allowed'), fail);
    });
    return () => listener.remove();
  }, [capture]);

  return { access, reportFailure: () => setAccess('unavailable') };
};
