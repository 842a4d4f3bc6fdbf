import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import SunDim from 'lucide-react-native/icons/sun-dim';
import { COLORS } from '../../../constants/tokens';
import { useAdminPermission } from '../../../hooks/kiosk/useAdminPermission';
import { useKioskConfig } from '../../../stores/kioskStore';
import RowGroup from '../../RowGroup';
import Section from '../../Section';
import ConfigToggleRow from './ConfigToggleRow';
import DurationRow from './DurationRow';
import PermissionNotice from './PermissionNotice';
import WakeSensorsRow from './WakeSensorsRow';

function getNoticeProps({ isSupported, isGranted, requestPermission, withdrawPermission }) {
    if (!isSupported) {
        return {
            tone: 'neutral',
            icon: Info,
            message: 'Only the Android app can turn the screen off. On this device, use Dim when idle.',
        };
    }
    if (isGranted) {
        return {
            tone: 'success',
            icon: ShieldCheck,
            message:
                'Tilelight is a device administrator. Before you uninstall, withdraw that here or in Android Settings › Security › Device admin apps.',
            action: { label: 'Withdraw permission', onPress: withdrawPermission },
        };
    }
    return {
        message:
            'Turning the screen off needs device administrator permission. Withdraw it here before you uninstall.',
        action: { label: 'Grant permission', onPress: requestPermission },
    };
}

export default function ScreenSection() {
    const { dimMin, screenOffMin } = useKioskConfig();
    const permission = useAdminPermission();
    return (
        <Section title="Screen">
            <RowGroup>
                <ConfigToggleRow name="keepAwake" icon={Sun} title="Keep awake" />
                <DurationRow
                    name="dimMin"
                    minutes={dimMin}
                    icon={SunDim}
                    title="Dim when idle"
                    description="A touch, a sensor or an alarm wakes it"
                />
                {dimMin > 0 && (
                    <ConfigToggleRow name="showDimClock" icon={Clock} title="Clock while dimmed" />
                )}
                {dimMin > 0 && <WakeSensorsRow />}
                <DurationRow
                    name="screenOffMin"
                    minutes={permission.isGranted ? screenOffMin : 0}
                    icon={Moon}
                    title="Turn screen off"
                    color={permission.isGranted ? COLORS.text : COLORS.textSecondary}
                    description="Only the power button turns it back on"
                    disabled={!permission.isSupported || permission.isDeclined}
                    requestAccess={permission.requestPermission}
                />
            </RowGroup>
            <PermissionNotice {...getNoticeProps(permission)} />
        </Section>
    );
}
