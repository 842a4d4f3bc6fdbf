import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Banner from '../Banner';

const TONE_ICONS = { neutral: Info, accent: Hourglass, error: CircleAlert };

const NOTICES = {
    offline: { tone: 'error', message: "You're offline. Connect to buy a license." },
    priceError: { tone: 'error', message: "Can't reach the store." },
    confirming: {
        tone: 'accent',
        message: 'Your purchase is safe. You can leave this screen while we confirm it.',
    },
    deferred: {
        tone: 'accent',
        message: 'Waiting for approval. Your license is added once the payment goes through.',
    },
    canceled: { tone: 'neutral', message: "Purchase canceled. You weren't charged." },
    nothingToRestore: {
        tone: 'neutral',
        message: 'Nothing to restore. Completed purchases are already on your account.',
    },
    refunded: { tone: 'neutral', message: 'That purchase was refunded, so it adds no time.' },
    lapsed: { tone: 'neutral', message: "That purchase's year has already ended." },
    storeError: { tone: 'error', message: "The store couldn't complete that. Try again." },
    receiptRefused: {
        tone: 'error',
        message: "We couldn't confirm this purchase. If you were charged, try Restore purchase later.",
    },
    receiptWrongAccount: {
        tone: 'error',
        message: 'This purchase was made for a different Tilelight account. Sign in to that one to use it.',
    },
};

/** `name` is a key of NOTICES, or another API error code with which the server rejected a receipt. */
export default function CheckoutNotice({ name, action }) {
    const { tone, message } = NOTICES[name] ?? NOTICES.receiptRefused;
    return <Banner tone={tone} icon={TONE_ICONS[tone]} message={message} action={action} />;
}
