import { parseArgs } from 'node:util';
import { DEMO_PIN } from './seed/panelLayouts';
import { TEST_USERS } from './seed/users';
import { provisionBackend, startBackend } from './stack/backend';
import { startExpo } from './stack/expo';
import { runScript } from './stack/processes';
import { readDevSettings } from './stack/settings';

function printMessage({ to, subject, text }) {
    const codeOrLink = text.match(/https?:\/\/\S+|\b\d{6}\b/)?.[0] ?? '';
    console.log(`Mail to ${to}: ${subject}${subject.includes(codeOrLink) ? '' : ` (${codeOrLink})`}`);
}

function printSeedError(error) {
    console.error(`Seeding failed: ${error.message}\n"npm run dev -- --reset" seeds a new database.`);
}

function printAddresses(urls) {
    const emails = Object.values(TEST_USERS).map(({ email }) => email);
    console.log(`
Tilelight is running. Ctrl-C stops it.

  App          ${urls.app}
  API          ${urls.api}/api/v1
  Simulator    ${urls.fakes}  (devices, mail, clock)
  Test logins  ${emails.join(', ')}
  Door PIN     ${DEMO_PIN}

Sign-in codes are printed here.
`);
}

runScript(async () => {
    const { values } = parseArgs({ options: { reset: { type: 'boolean', default: false } } });
    const settings = readDevSettings();
    let isReady = false;

    console.log('Building and starting the server…');
    const fakes = await startBackend(settings, {
        shouldReset: values.reset,
        // The codes that the seed requests are already used.
        onMessage: (message) => isReady && printMessage(message),
    });
    await Promise.all([provisionBackend(settings, fakes).catch(printSeedError), startExpo(settings)]);
    isReady = true;
    printAddresses(settings.urls);
});
