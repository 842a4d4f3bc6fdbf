import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { COLORS } from '../constants/tokens';

/** A list's `refreshControl`. It spins until the promise from `onRefresh` resolves. */
export default function PullToRefresh({ onRefresh, ...scrollViewProps }) {
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function handleRefresh() {
        setIsRefreshing(true);
        await onRefresh();
        setIsRefreshing(false);
    }

    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={COLORS.textAccent}
            colors={[COLORS.textAccent]}
            progressBackgroundColor={COLORS.dialog}
            {...scrollViewProps}
        />
    );
}
