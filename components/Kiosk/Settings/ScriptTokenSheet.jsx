import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../../constants/tokens';
import { API_BASE_URL } from '../../../services/api/client';
import { createScriptToken } from '../../../services/api/kiosks';
import { sendKioskStatus } from '../../../stores/kioskStatus';
import { showToast } from '../../../stores/toast';
import { getErrorMessage } from '../../../utils/errorMessages';
import AppText from '../../AppText';
import Button from '../../Button';
import Card from '../../Card';
import ErrorText from '../../ErrorText';
import IconButton from '../../IconButton';
import Section from '../../Section';
import Sheet from '../../Sheet';

async function issueToken() {
    // The server refuses a token until it knows that scripting is on.
    await sendKioskStatus();
    return createScriptToken();
}

function CopyableValue({ label, value }) {
    async function copyValue() {
        if (await setStringAsync(value)) showToast({ tone: 'success', title: `${label} copied` });
    }

    return (
        <Section title={label}>
            <Card style={styles.card}>
                <AppText selectable style={styles.value}>
                    {value}
                </AppText>
                <IconButton icon={Copy} label={`Copy ${label.toLowerCase()}`} onPress={copyValue} />
            </Card>
        </Section>
    );
}

export default function ScriptTokenSheet({ onClose }) {
    const { data, error, isPending, mutate } = useMutation({ mutationFn: issueToken, gcTime: 0 });
    const footer = data ? (
        <Button label="Done" onPress={onClose} />
    ) : (
        <Button label="Create new token" isLoading={isPending} onPress={mutate} />
    );

    return (
        <Sheet title="Scripting token" footer={footer} onClose={onClose}>
            <AppText color={COLORS.textSecondary}>
                {data
                    ? "Copy the token now. It won't be shown again."
                    : "A token lets a script dim or wake this screen and switch its panel. It can't control your devices. Creating one replaces the old one."}
            </AppText>
            {data && <CopyableValue label="Token" value={data.token} />}
            {data && (
                <CopyableValue label="Address" value={`${API_BASE_URL}/kiosks/${data.kioskId}/commands`} />
            )}
            <ErrorText>{error && getErrorMessage(error)}</ErrorText>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.gap,
        paddingVertical: 10,
        paddingRight: 10,
    },
    value: { flex: 1, minWidth: 0, fontSize: 14, lineHeight: 19 },
});
