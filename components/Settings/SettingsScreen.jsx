import Constants from 'expo-constants';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/tokens';
import { useTabPageLayout } from '../../hooks/useTabPageLayout';
import AppText from '../AppText';
import Logo from '../Logo';
import PageHeader from '../PageHeader';
import Screen from '../Screen';
import AccountSection from './AccountSection';

export default function SettingsScreen() {
    const { contentStyle } = useTabPageLayout();
    return (
        <Screen>
            <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
                <PageHeader overline="Tilelight" title="Settings" />
                <AccountSection />
                <View style={styles.about}>
                    <Logo size={32} />
                    <AppText variant="caption" style={styles.aboutText}>
                        {`Tilelight ${Constants.expoConfig.version}\nNot a product of Samsung or SmartThings.`}
                    </AppText>
                </View>
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.gutter },
    about: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: 12,
        padding: SPACING.gutter,
    },
    aboutText: { textAlign: 'center' },
});
