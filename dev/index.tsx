import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { AppRoot } from '@/components/root/AppRoot';
import { createServices, type Services } from '@/services/create-services';

import { ControlPanel } from './ControlPanel';
import { seedSampleLibrary } from './sample/seed-sample-library';
import { createPreviewDevice, type PreviewDevice } from './stand-ins/create-preview-device';
import { getPreviewState, updatePreviewState } from './stand-ins/preview-state';

declare global {
  /** Lets browser tests and scripts arrange what the control panel cannot. */
  var preview: { device: PreviewDevice; services: Services; startTime: number };
}

async function startPreview(): Promise<void> {
  const device = await createPreviewDevice();
  const { library, isInstalled } = getPreviewState();
  if (!isInstalled) {
    if (library === 'sample') await seedSampleLibrary(device);
    if (library !== 'none') await createServices(device).settings.markIntroductionSeen();
    updatePreviewState({ isInstalled: true });
  }

  const services = createServices(device);
  globalThis.preview = { device, services, startTime: performance.now() };
  registerRootComponent(function App() {
    return <AppRoot services={services} />;
  });
  const panel = document.getElementById('panel');
  if (panel) createRoot(panel).render(<ControlPanel device={device} />);
}

void startPreview();
