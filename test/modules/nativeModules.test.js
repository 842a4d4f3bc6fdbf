import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

function resolveLinkedModule(platform, packageName) {
    const output = execFileSync('npx', [
        'expo-modules-autolinking',
        'resolve',
        '--platform',
        platform,
        '--json',
    ]);
    return JSON.parse(output).modules.find((linkedModule) => linkedModule.packageName === packageName);
}

function checkSyntax(directory) {
    // Optimizing the grammars' WebAssembly takes far longer than the parse.
    return spawnSync(process.execPath, ['--liftoff-only', 'scripts/checkNativeSyntax.js', directory], {
        encoding: 'utf8',
    });
}

function listMatches(filePath, pattern) {
    return [...readFileSync(filePath, 'utf8').matchAll(pattern)].map(([, name]) => name);
}

test('autolinking adds kiosk-admin to Android builds', () => {
    expect(resolveLinkedModule('android', 'kiosk-admin').projects[0].modules).toMatchObject([
        { classifier: 'expo.modules.kioskadmin.KioskAdminModule' },
    ]);
});

test('autolinking adds store-billing to iOS builds', () => {
    expect(resolveLinkedModule('apple', 'store-billing')).toMatchObject({
        pods: [{ podName: 'StoreBilling' }],
        modules: [{ class: 'StoreBillingModule' }],
    });
});

test('the Kotlin module defines exactly the functions that its JavaScript interface declares', () => {
    const kotlinPath =
        'modules/kiosk-admin/android/src/main/java/expo/modules/kioskadmin/KioskAdminModule.kt';
    const definedNames = listMatches(kotlinPath, /AsyncFunction(?:<\w+>)?\("(\w+)"\)/g);
    expect(definedNames).toContain('turnScreenOff');
    expect(definedNames).toEqual(listMatches('modules/kiosk-admin/index.js', /^ \* +(\w+): \(/gm));
});

test('the Kotlin and Swift sources parse', () => {
    const { status, stdout, stderr } = checkSyntax('modules');
    expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
    expect(stdout).toContain('KioskAdminModule.kt: ok');
    expect(stdout).toContain('StoreBillingModule.swift: ok');
});

test('the syntax check fails on invalid Kotlin', () => {
    const directory = mkdtempSync(path.join(tmpdir(), 'tilelight-syntax-'));
    writeFileSync(path.join(directory, 'Invalid.kt'), 'fun getCount( {\n');
    const { status, stderr } = checkSyntax(directory);
    rmSync(directory, { recursive: true });
    expect(status).toBe(1);
    expect(stderr).toContain('Invalid.kt:1: syntax error');
});
