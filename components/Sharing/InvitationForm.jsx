import { yupResolver } from '@hookform/resolvers/yup';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServerMutation } from '../../hooks/useServerMutation';
import { useServerTime } from '../../hooks/useServerTime';
import { createShare } from '../../services/api/shares';
import { formatDay } from '../../utils/dayFormat';
import { getErrorMessage } from '../../utils/errorMessages';
import { invitationFormSchema, ROLE_LABELS } from '../../utils/shares';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import FormField from '../FormField';
import ListRow from '../ListRow';
import SegmentedControl from '../SegmentedControl';
import EndDateSheet from './EndDateSheet';

const ROLE_OPTIONS = Object.entries(ROLE_LABELS).map(([value, label]) => ({ value, label }));

const ROLE_HINTS = {
    viewer: 'Viewers see sensors and control nothing.',
    member: 'Members use these tiles. PINs still apply.',
};

export default function InvitationForm({ panelId }) {
    const { control, formState, handleSubmit, reset, setError } = useForm({
        defaultValues: { inviteeEmail: '', role: 'viewer', endsAt: null },
        resolver: yupResolver(invitationFormSchema),
    });
    const { field: role } = useController({ control, name: 'role' });
    const { field: endsAt } = useController({ control, name: 'endsAt' });
    const [isEndSheetOpen, setIsEndSheetOpen] = useState(false);
    const nowMs = useServerTime();
    const invitation = useServerMutation({
        mutationFn: createShare,
        successTitle: 'Invitation sent',
        onSuccess: () => reset(),
    });
    useDiscardGuard(Boolean(formState.dirtyFields.inviteeEmail));

    const submitForm = handleSubmit((values) =>
        invitation.mutate(
            { ...values, panelId, endsAt: values.endsAt ?? undefined },
            { onError: (error) => setError('inviteeEmail', { message: getErrorMessage(error) }) },
        ),
    );

    return (
        <Card style={styles.form}>
            <FormField
                control={control}
                name="inviteeEmail"
                label="Email address"
                placeholder="Email address"
                isLabelHidden
                icon={Mail}
                inputMode="email"
                autoComplete="off"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="done"
            />
            <SegmentedControl
                label="Access"
                options={ROLE_OPTIONS}
                value={role.value}
                onChange={role.onChange}
            />
            <AppText variant="caption">{ROLE_HINTS[role.value]}</AppText>
            <ListRow
                title="Access ends"
                value={endsAt.value ? `After ${formatDay(endsAt.value, nowMs)}` : 'Never'}
                hasChevron
                onPress={() => setIsEndSheetOpen(true)}
                style={styles.endRow}
            />
            <Button label="Send invitation" isLoading={invitation.isPending} onPress={submitForm} />
            {isEndSheetOpen && (
                <EndDateSheet
                    endsAt={endsAt.value}
                    onSave={endsAt.onChange}
                    onClose={() => setIsEndSheetOpen(false)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    form: { gap: 12 },
    endRow: { marginVertical: -6 },
});
