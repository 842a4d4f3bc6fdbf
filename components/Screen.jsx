import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../constants/tokens';
import TopGlow from './TopGlow';

/** The frame of every screen. It leaves out the bottom inset, so that lists scroll under the home bar. */
export default function Screen({
    backgroundColor = COLORS.page,
    glowColor = COLORS.glow,
    hasSidebar = false,
    style,
    children,
}) {
    const insets = useSafeAreaInsets();
    const padding = {
        paddingTop: insets.top,
        paddingLeft: hasSidebar ? 0 : insets.left,
        paddingRight: insets.right,
    };
    return (
        <View role="main" style={[styles.screen, padding, { backgroundColor }, style]}>
            <TopGlow color={glowColor} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
