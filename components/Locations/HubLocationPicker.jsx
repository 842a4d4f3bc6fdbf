import House from 'lucide-react-native/icons/house';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLinkLocation } from '../../hooks/useLinkLocation';
import { useLocations } from '../../hooks/useLocations';
import { useReconnectLocation } from '../../hooks/useReconnectLocation';
import { getErrorMessage } from '../../utils/errorMessages';
import AppText from '../AppText';
import Button from '../Button';
import CheckRow from '../CheckRow';
import EmptyState from '../EmptyState';
import ErrorText from '../ErrorText';
import RowGroup from '../RowGroup';
import ConsentButton from './ConsentButton';
import ConsentFailure from './ConsentFailure';
import LocationIcon from './LocationIcon';

/** A linked hub location stays selectable if its connection is lost: choosing it reconnects it. */
function createOption({ hubLocationId, name, isLinked }, locations) {
    const location = locations.find((candidate) => candidate.hubLocationId === hubLocationId);
    if (location?.connectorState === 'unauthorized') {
        return { hubLocationId, name, locationId: location.id, caption: 'Needs reconnecting' };
    }
    return { hubLocationId, name, isDisabled: isLinked, caption: isLinked ? 'Already linked' : undefined };
}

export default function HubLocationPicker({ grant }) {
    const { data: locations = [] } = useLocations();
    const [selectedId, setSelectedId] = useState(null);
    const options = grant.hubLocations.map((hubLocation) => createOption(hubLocation, locations));
    const selectedOption =
        options.find(({ hubLocationId }) => hubLocationId === selectedId) ??
        options.find(({ isDisabled }) => !isDisabled);

    const reconnection = useReconnectLocation(grant.id);
    const creation = useLinkLocation(grant.id);
    const error = creation.error ?? reconnection.error;

    function handleSubmit() {
        if (selectedOption.locationId) reconnection.mutate(selectedOption.locationId);
        else creation.mutate(selectedOption.hubLocationId);
    }

    if (error?.code === 'consentExpired') return <ConsentFailure reason="expired" />;
    if (!selectedOption) {
        return (
            <EmptyState
                icon={House}
                title="Nothing new to link"
                message="To add a home, choose one in SmartThings that you haven't linked yet."
            >
                <ConsentButton label="Choose another" />
            </EmptyState>
        );
    }
    return (
        <>
            <AppText role="heading" aria-level={2} variant="heading">
                Which home do you want to link?
            </AppText>
            <RowGroup role="radiogroup" aria-label="SmartThings locations">
                {options.map((option) => (
                    <CheckRow
                        key={option.hubLocationId}
                        role="radio"
                        isChecked={option === selectedOption}
                        disabled={option.isDisabled}
                        leading={<LocationIcon size={40} />}
                        title={option.name}
                        subtitle={option.caption}
                        onPress={() => setSelectedId(option.hubLocationId)}
                    />
                ))}
            </RowGroup>
            <ErrorText>{error && getErrorMessage(error)}</ErrorText>
            <Button
                label="Link location"
                isLoading={creation.isPending || reconnection.isPending}
                onPress={handleSubmit}
            />
            <AppText variant="caption" style={styles.hint}>
                Each home is free for its first 14 days.
            </AppText>
        </>
    );
}

const styles = StyleSheet.create({
    hint: { textAlign: 'center' },
});
