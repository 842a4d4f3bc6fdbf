import { createHash, generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { addYears } from 'date-fns/addYears';
import forge from 'node-forge';

// Long enough to stay valid when the dev clock is advanced.
const CERTIFICATE_LIFETIME_YEARS = 100;

/** Returns an RSA key with its self-signed X.509 certificate, both as PEM. */
export function createSigningKey(now) {
    const { privateKey, publicKey } = generateKeyPairSync('rsa', {
        modulusLength: 2048,
        privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
        publicKeyEncoding: { type: 'spki', format: 'pem' },
    });
    const subject = [{ name: 'commonName', value: 'Tilelight hub simulator' }];
    const certificate = forge.pki.createCertificate();
    certificate.serialNumber = '01';
    certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
    certificate.validity = {
        notBefore: addYears(now, -1),
        notAfter: addYears(now, CERTIFICATE_LIFETIME_YEARS),
    };
    certificate.setSubject(subject);
    certificate.setIssuer(subject);
    certificate.sign(forge.pki.privateKeyFromPem(privateKey), forge.md.sha256.create());
    return {
        keyId: `/pl/dev/${randomUUID()}`,
        privateKey,
        certificate: forge.pki.certificateToPem(certificate),
    };
}

/** Returns the headers of a signed webhook. The `SHA256=` prefix and the `UTC` zone are SmartThings' own. */
export function createSignatureHeaders({ signingKey, url, body, now }) {
    const digest = `SHA256=${createHash('sha256').update(body).digest('base64')}`;
    const date = now.toUTCString().replace('GMT', 'UTC');
    const signingString = `(request-target): post ${new URL(url).pathname}\ndigest: ${digest}\ndate: ${date}`;
    const signature = sign('sha256', Buffer.from(signingString), signingKey.privateKey).toString('base64');
    return {
        Digest: digest,
        Date: date,
        Authorization:
            `Signature keyId="${signingKey.keyId}",signature="${signature}",` +
            'headers="(request-target) digest date",algorithm="rsa-sha256"',
    };
}
