import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/tokens';
import { useServerMutation } from '../../hooks/useServerMutation';
import { useServerTime } from '../../hooks/useServerTime';
import { deleteSession } from '../../services/api/auth';
import { confirmAction } from '../../stores/confirmation';
import { formatAge } from '../../utils/text';
import Button from '../Button';
import ListRow from '../ListRow';

export default function SessionRow({ session: { id, deviceName, isCurrent, isPaired, lastUsedAt } }) {
    const age = formatAge(lastUsedAt, useServerTime());
    const revocation = useServerMutation({
        mutationFn: () => deleteSession(id),
        successTitle: `${deviceName} is signed out`,
        failureTitle: "Couldn't sign out that device",
    });

    async function handleSignOut() {
        const isConfirmed = await confirmAction({
            title: `Sign out ${deviceName}?`,
            message: 'Any panel open on it closes right away.',
            confirmLabel: 'Sign out',
            isDestructive: true,
        });
        if (isConfirmed) revocation.mutate();
    }

    return (
        <ListRow
            icon={isPaired ? Tablet : MonitorSmartphone}
            title={deviceName}
            subtitle={isCurrent ? 'This device' : `Last used ${age}`}
            trailing={
                !isCurrent && (
                    <Button
                        label="Sign out"
                        aria-label={`Sign out ${deviceName}`}
                        variant="plain"
                        size="small"
                        color={COLORS.error}
                        isLoading={revocation.isPending}
                        onPress={handleSignOut}
                        style={styles.button}
                    />
                )
            }
        />
    );
}

const styles = StyleSheet.create({
    button: { paddingHorizontal: 4 },
});
