import { createSettings, readDevSettings } from '../../../dev/stack/settings';

export const READY_MESSAGE = 'The browser test stack is ready';

export const usesDevStack = Boolean(process.env.E2E_USE_DEV_STACK);

export const settings = usesDevStack
    ? readDevSettings()
    : createSettings({ baseName: 'e2e', basePort: 18080, servesWebExport: true });
