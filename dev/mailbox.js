import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on a free loopback port. It keeps every message in memory and relays none. */
export async function startMailbox({ onMessage }) {
    const messages = [];
    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onData(stream, session, callback) {
            simpleParser(stream).then(({ subject, text, html }) => {
                for (const { address } of session.envelope.rcptTo) {
                    const message = { to: address.toLowerCase(), subject, text, html };
                    messages.unshift(message);
                    onMessage?.(message);
                }
                callback();
            }, callback);
        },
    });
    const listener = smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    smtpServer.on('error', (error) => console.error(`SMTP connection failed: ${error.message}`));

    return {
        ...listener.address(),
        /** Lists the messages to `address`, or all messages when it is omitted, newest first. */
        listMessages: (address) =>
            messages.filter(({ to }) => !address || to === address.trim().toLowerCase()),
    };
}
