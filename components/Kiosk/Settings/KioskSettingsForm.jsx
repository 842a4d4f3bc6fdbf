import { Platform } from 'react-native';
import AppText from '../../AppText';
import RemoteSection from './RemoteSection';
import ScreenSection from './ScreenSection';
import StartupSection from './StartupSection';

const SYSTEM_LOCK_HINT = Platform.select({
    android: 'turn on App pinning in Android Settings › Security',
    ios: 'turn on Guided Access in Settings › Accessibility',
    default: 'use App pinning on Android or Guided Access on an iPad',
});

export default function KioskSettingsForm() {
    return (
        <>
            <StartupSection />
            <ScreenSection />
            <RemoteSection />
            <AppText variant="caption">
                {`The exit PIN keeps people on the panel. To keep them from leaving Tilelight too, ${SYSTEM_LOCK_HINT}.`}
            </AppText>
        </>
    );
}
