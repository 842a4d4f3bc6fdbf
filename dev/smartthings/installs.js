import { randomUUID } from 'node:crypto';
import remove from 'lodash/remove';

const CODE_LIFETIME_SEC = 600;
const ACCESS_TOKEN_LIFETIME_SEC = 86399;
const REFRESH_TOKEN_LIFETIME_SEC = 30 * 86400;

/** Installed apps. Each has one location, one token pair and its webhook subscriptions. */
export class InstallRegistry {
    #grantsByCode = new Map();

    constructor({ installs, getNow }) {
        this.installs = installs;
        this.getNow = getNow;
    }

    issueCode({ locationId, scope, redirectUri }) {
        const code = randomUUID();
        this.#grantsByCode.set(code, { locationId, scope, redirectUri, issuedAtMs: this.getNow().getTime() });
        return code;
    }

    consumeCode(code) {
        const grant = this.#grantsByCode.get(code);
        this.#grantsByCode.delete(code);
        return this.#filterExpired(grant, CODE_LIFETIME_SEC);
    }

    createInstall({ locationId, scope }) {
        const install = { installedAppId: randomUUID(), locationId, scope, subscriptions: [] };
        this.installs.push(install);
        return install;
    }

    /** Replaces both tokens of `install`, and returns the token endpoint's response body. */
    rotateTokens(install) {
        install.accessToken = randomUUID();
        install.refreshToken = randomUUID();
        install.issuedAtMs = this.getNow().getTime();
        return {
            access_token: install.accessToken,
            token_type: 'bearer',
            refresh_token: install.refreshToken,
            expires_in: ACCESS_TOKEN_LIFETIME_SEC,
            scope: install.scope,
            installed_app_id: install.installedAppId,
            access_tier: 0,
        };
    }

    findByAccessToken(token) {
        const install = this.installs.find(({ accessToken }) => accessToken === token);
        return this.#filterExpired(install, ACCESS_TOKEN_LIFETIME_SEC);
    }

    findByRefreshToken(token) {
        const install = this.installs.find(({ refreshToken }) => refreshToken === token);
        return this.#filterExpired(install, REFRESH_TOKEN_LIFETIME_SEC);
    }

    listByLocation(locationId) {
        return this.installs.filter((install) => install.locationId === locationId);
    }

    removeInstall({ installedAppId }) {
        remove(this.installs, { installedAppId });
    }

    #filterExpired(record, lifetimeSec) {
        return record && this.getNow() - record.issuedAtMs < lifetimeSec * 1000 ? record : undefined;
    }
}
