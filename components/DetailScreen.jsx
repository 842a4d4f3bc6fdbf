import { StyleSheet, View } from 'react-native';
import { MAX_WIDTHS_PX } from '../constants/tokens';
import { useFormFactor } from '../hooks/useFormFactor';
import Sidebar from './Navigation/Sidebar';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';

/** The frame of a screen stacked above a tab: a header with Back, and the sidebar in landscape. */
export default function DetailScreen({ actions, maxWidth = MAX_WIDTHS_PX.page, children, ...headerProps }) {
    const { hasSidebar } = useFormFactor();
    return (
        <View style={styles.container}>
            {hasSidebar && <Sidebar />}
            <Screen hasSidebar={hasSidebar}>
                <ScreenHeader style={[styles.header, { maxWidth }]} {...headerProps}>
                    {actions}
                </ScreenHeader>
                {children}
            </Screen>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, flexDirection: 'row' },
    header: { alignSelf: 'center', width: '100%' },
});
