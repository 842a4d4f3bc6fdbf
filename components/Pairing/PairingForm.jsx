import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import xor from 'lodash/xor';
import { useController, useForm } from 'react-hook-form';
import { useServerMutation } from '../../hooks/useServerMutation';
import { confirmPairing } from '../../services/api/pairings';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatPairingCode, pairingFormSchema } from '../../utils/kiosk/pairingForm';
import Button from '../Button';
import CheckRow from '../CheckRow';
import ErrorText from '../ErrorText';
import FormField from '../FormField';
import RowGroup from '../RowGroup';
import Section from '../Section';
import SegmentedControl from '../SegmentedControl';

const ROLE_OPTIONS = [
    { value: 'member', label: 'Control devices' },
    { value: 'viewer', label: 'View only' },
];

// The server does not distinguish a mistyped code from an expired one.
function getPairingErrorMessage(error) {
    return error.code === 'pairingExpired'
        ? 'That code is wrong or has expired. Check it on the tablet.'
        : getErrorMessage(error);
}

function PanelsField({ control, panels }) {
    const {
        field: { value: panelIds, onChange },
        fieldState: { error },
    } = useController({ control, name: 'panelIds' });
    return (
        <Section title="Panels it can show">
            <RowGroup>
                {panels.map(({ id, name, locationName }) => (
                    <CheckRow
                        key={id}
                        role="checkbox"
                        title={name}
                        subtitle={locationName}
                        value={id === panelIds[0] ? 'Start panel' : null}
                        isChecked={panelIds.includes(id)}
                        onPress={() => onChange(xor(panelIds, [id]))}
                    />
                ))}
            </RowGroup>
            <ErrorText>{error?.message}</ErrorText>
        </Section>
    );
}

export default function PairingForm({ initialCode, panels }) {
    const { control, handleSubmit } = useForm({
        resolver: yupResolver(pairingFormSchema),
        defaultValues: {
            code: formatPairingCode(initialCode),
            name: 'Wall display',
            role: 'member',
            panelIds: panels.length === 1 ? [panels[0].id] : [],
        },
    });
    const { value: role, onChange: setRole } = useController({ control, name: 'role' }).field;
    const { error, isPending, mutate } = useServerMutation({
        mutationFn: confirmPairing,
        successTitle: 'Screen paired',
        onSuccess: () => router.dismissTo('/settings/screens'),
    });

    return (
        <>
            <FormField
                control={control}
                name="code"
                label="Pairing code"
                hint="Only use a code from a screen that's in front of you."
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                autoFocus={!initialCode}
            />
            <FormField control={control} name="name" label="Screen name" selectTextOnFocus />
            <PanelsField control={control} panels={panels} />
            <Section title="Anyone at this screen can">
                <SegmentedControl label="Access" options={ROLE_OPTIONS} value={role} onChange={setRole} />
            </Section>
            <ErrorText>{error && getPairingErrorMessage(error)}</ErrorText>
            <Button
                label="Pair screen"
                isLoading={isPending}
                onPress={handleSubmit((values) => mutate(values))}
            />
        </>
    );
}
