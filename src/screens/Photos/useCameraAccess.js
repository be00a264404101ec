import { useEffect, useState } from 'react';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../hooks/useServices';

async function checkCameraAccess({ camera, permissions }) {
  const [hasCamera, status] = await Promise.all([
    camera.hasCamera(),
    permissions.checkPermission('camera'),
  ]);
  return hasCamera ? status : 'unavailable';
}

/**
 * `status` is 'granted', 'undetermined', 'denied' or 'unavailable'. It is checked
 * again on return from the system settings.
 */
export function useCameraAccess() {
  const services = useServices();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState('undetermined');

  useEffect(() => {
    if (isForeground) {
      checkCameraAccess(services).then(
        // Android reports a refused permission as undetermined until the next request.
        checked =>
          setStatus(known =>
            known === 'denied' && checked === 'undetermined' ? known : checked,
          ),
        () => setStatus('unavailable'),
      );
    }
  }, [isForeground, services]);

  async function requestAccess() {
    const requested = await services.permissions.requestPermission('camera');
    setStatus(requested);
    return requested === 'granted';
  }

  return { status, requestAccess };
}
