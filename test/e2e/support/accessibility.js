import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const SERIOUS_IMPACTS = ['serious', 'critical'];
const SCAN_TIMEOUT_MS = 30_000;

async function listSeriousViolations(page) {
    const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
    return violations
        .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Scans `page` with axe. The scan repeats on failure, because text has low contrast while it fades in. */
export function expectNoSeriousViolations(page) {
    return expect.poll(() => listSeriousViolations(page), { timeout: SCAN_TIMEOUT_MS }).toEqual([]);
}
