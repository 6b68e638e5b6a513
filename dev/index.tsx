import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { openRegister } from '../src/domain/register/openRegister';
import { createLocalization } from '../src/i18n/localization';
import { createPreviewServices } from './preview/page/previewServices';
import { reportFontScale } from './preview/page/reportFontScale';
import type { Faults } from './preview/protocol';
import { seedSampleData } from './sampleData/seedSampleData';
import { createOnScreenDialogs } from './standIns/onScreenDialogs';

/** The browser preview's entry point: the same `App` as on a phone, with stand-ins for its services. */
async function startPreview() {
  reportFontScale(Number(new URLSearchParams(location.search).get('fontScale') ?? 1));
  const { dialogs, DialogHost } = createOnScreenDialogs();
  const { services, server, openLink } = await createPreviewServices(dialogs);

  // The panel in public/preview.html calls these.
  const previewControls = {
    openLink,
    // The copy belongs to this frame. devalue refuses an object from another one.
    setFaults: (faults: Faults) => server.setFaults({ ...faults }),
    eraseData: () => server.eraseData(),
    async loadSampleData() {
      await server.eraseData();
      const localization = createLocalization(services.system.getLocale());
      await seedSampleData((await openRegister({ ...services, localization })).services);
    },
  };
  Object.assign(window, { previewControls });

  registerRootComponent(() => (
    <>
      <App services={services} />
      <DialogHost />
    </>
  ));
}

void startPreview();
