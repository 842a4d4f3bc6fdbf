import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/tokens';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useTabPageLayout } from '../../hooks/useTabPageLayout';
import KioskSection from '../Kiosk/KioskSection';
import PageHeader from '../PageHeader';
import Screen from '../Screen';
import AboutSection from './AboutSection';
import AccountActions from './AccountActions';
import AccountSection from './AccountSection';

export default function SettingsScreen() {
    const { hasSidebar, contentStyle } = useTabPageLayout();
    const { isWide } = useFormFactor();
    const columnStyle = [styles.stack, isWide && styles.column];
    return (
        <Screen hasSidebar={hasSidebar}>
            <ScrollView contentContainerStyle={[contentStyle, styles.stack]}>
                <PageHeader overline="Tilelight" title="Settings" />
                <View style={[styles.stack, isWide && styles.columns]}>
                    <View style={columnStyle}>
                        <AccountSection />
                        <KioskSection />
                    </View>
                    <View style={columnStyle}>
                        <AboutSection />
                        <AccountActions />
                    </View>
                </View>
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    stack: { gap: SPACING.gutter },
    columns: { flexDirection: 'row' },
    column: { flex: 1 },
});
