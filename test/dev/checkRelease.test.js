import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = require.resolve('../../scripts/checkRelease');
const CLEAN_FILES = {
    'dist/static/index.js': 'console.log("you@example.com")',
    'native/ios/index.js': 'fetch("/api/v1/devices")',
    'server/bin/tilelight': '/dev/null /dev/urandom /dev/stderr tilelight/server/internal/device',
};

function readSource(relativePath) {
    return fs.readFileSync(path.join(__dirname, '../..', relativePath));
}

/** Runs the script on CLEAN_FILES with `overrides`, in which null omits a file. */
function runCheck(overrides) {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tilelight-release-'));
    for (const [name, content] of Object.entries({ ...CLEAN_FILES, ...overrides })) {
        fs.mkdirSync(path.join(directory, path.dirname(name)), { recursive: true });
        if (content !== null) fs.writeFileSync(path.join(directory, name), content);
    }
    const result = spawnSync(process.execPath, [SCRIPT_PATH, 'native'], { cwd: directory, encoding: 'utf8' });
    fs.rmSync(directory, { recursive: true });
    return result;
}

test('passes a release without dev code', () => {
    expect(runCheck()).toMatchObject({ status: 0, stderr: '' });
});

test.each([
    ['dist/static/index.js', 'a fake', readSource('dev/fakeBilling.js')],
    ['native/ios/index.js', 'a fake', readSource('dev/fakeReceipt.js')],
    ['dist/static/index.js', 'a test login', readSource('dev/seed/users.js')],
    ['server/bin/tilelight', 'a fake', readSource('server/dev/verifier.go')],
    ['server/bin/tilelight', 'a /dev route', readSource('server/dev/main.go')],
    ['server/bin/tilelight', 'a dev or test package', 'tilelight/server/internal/hub/hubtest.NewHub'],
])('fails when %s contains %s', (name, description, content) => {
    expect(runCheck({ [name]: content })).toMatchObject({
        status: 1,
        stderr: expect.stringContaining(`${name} contains ${description}`),
    });
});

test.each(Object.keys(CLEAN_FILES))('fails when %s was not built', (name) => {
    expect(runCheck({ [name]: null }).status).toBe(1);
});
