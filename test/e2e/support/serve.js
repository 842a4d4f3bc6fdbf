import { provisionBackend, startBackend } from '../../../dev/stack/backend';
import { exportWebApp } from '../../../dev/stack/expo';
import { runScript } from '../../../dev/stack/processes';
import { READY_MESSAGE, settings } from './settings';

runScript(async () => {
    await exportWebApp(settings.webDirectory);
    const fakes = await startBackend(settings, { shouldReset: true });
    await provisionBackend(settings, fakes);
    console.log(READY_MESSAGE);
});
