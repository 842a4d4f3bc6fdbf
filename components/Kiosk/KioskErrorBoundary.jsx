import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Component } from 'react';
import { useKioskRecovery } from '../../hooks/kiosk/useKioskRecovery';
import KioskNotice from './KioskNotice';

function RecoveryNotice({ error, onRetry }) {
    useKioskRecovery(error, onRetry);
    return (
        <KioskNotice
            icon={RefreshCw}
            title="Something went wrong"
            message="This panel restarts in a few seconds."
        />
    );
}

/** Keeps the exit button reachable when a panel fails to render every time. */
export default class KioskErrorBoundary extends Component {
    state = { error: null };

    static getDerivedStateFromError(error) {
        return { error };
    }

    componentDidCatch() {
        this.props.onError();
    }

    render() {
        const { error } = this.state;
        if (!error) return this.props.children;
        return <RecoveryNotice error={error} onRetry={() => this.setState({ error: null })} />;
    }
}
