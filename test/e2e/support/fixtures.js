/* eslint-disable no-empty-pattern -- Playwright reads the dependencies of a fixture from its first parameter. */
import { randomUUID } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { createEmailAddress, signInUser } from '../../../dev/client/accounts';
import { createFakesClient } from '../../../dev/client/fakes';
import { linkLocation } from '../../../dev/client/locations';
import { createPanel } from '../../../dev/client/panels';
import { sharePanel } from '../../../dev/client/shares';
import { collectPageErrors } from './pageErrors';
import { createStorageState } from './session';
import { settings } from './settings';

export { createEmailAddress, expect };
export const { urls } = settings;

const fakes = createFakesClient(urls.fakes);

export function createUser(email = createEmailAddress()) {
    return signInUser(urls, { email });
}

/** Each test has its own user and hub location, so tests are independent. docs/development.md lists the fixtures. */
export const test = baseTest.extend({
    isSignedIn: [true, { option: true }],

    user: async ({}, provide) => provide(await createUser()),

    secondUser: async ({}, provide) => provide(await createUser()),

    location: async ({ user }, provide) => provide(await linkLocation(urls, user.api, { name: 'Test Home' })),

    hub: ({ location }, provide) => provide(fakes.createHubClient(location.hubLocationId)),

    mailbox: fakes.mailbox,

    camera: ({}, provide) => provide(fakes.createCameraClient(randomUUID())),

    clock: async ({}, provide, { project }) => {
        expect(project.name, 'the clock fixture needs a *.clock.spec.js file').toBe('clock');
        await provide(fakes.clock);
    },

    createPanel: ({ user, location }, provide) =>
        provide((tiles, fields) => createPanel(user.api, location, { name: 'Test panel', ...fields, tiles })),

    openPanel: ({ page, createPanel: createTestPanel }, provide) =>
        provide(async (tiles, fields) => {
            const panel = await createTestPanel(tiles, fields);
            await page.goto(`/panels/${panel.id}`);
            return panel;
        }),

    sharePanel: ({ user, secondUser }, provide) =>
        provide(({ id }, role) => sharePanel(urls, { owner: user, invitee: secondUser, panelId: id, role })),

    pageErrors: async ({}, provide) => {
        const pageErrors = [];
        await provide(pageErrors);
        expect(pageErrors, 'page errors and console warnings').toEqual([]);
    },

    storageState: ({ isSignedIn, user }, provide) =>
        provide(createStorageState(urls.app, isSignedIn && user)),

    context: async ({ context, pageErrors }, provide) => {
        collectPageErrors(context, pageErrors);
        await provide(context);
    },

    openPage: async ({ browser, pageErrors }, provide) => {
        const contexts = [];
        await provide(async (user, contextOptions) => {
            const context = await browser.newContext({
                storageState: createStorageState(urls.app, user),
                ...contextOptions,
            });
            contexts.push(context);
            collectPageErrors(context, pageErrors);
            return context.newPage();
        });
        await Promise.all(contexts.map((context) => context.close()));
    },

    secondPage: async ({ openPage, secondUser }, provide) => provide(await openPage(secondUser)),
});
