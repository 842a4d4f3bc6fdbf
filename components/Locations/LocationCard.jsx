import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/tokens';
import { useServerTime } from '../../hooks/useServerTime';
import { getLocationCaption } from '../../utils/connectorStatus';
import AppText from '../AppText';
import Card from '../Card';
import MenuButton from '../MenuButton';
import Touchable from '../Touchable';
import ConnectorStatus from './ConnectorStatus';
import LocationIcon from './LocationIcon';

export default function LocationCard({ location, onMenuPress }) {
    const caption = getLocationCaption(location, useServerTime());
    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <Touchable
                    aria-label={`${location.name}, ${caption}`}
                    onPress={() => router.navigate(`/locations/${location.id}`)}
                    style={styles.target}
                >
                    <LocationIcon />
                    <View style={styles.textBlock}>
                        <AppText variant="heading" numberOfLines={2}>
                            {location.name}
                        </AppText>
                        <AppText variant="caption">{caption}</AppText>
                    </View>
                </Touchable>
                <MenuButton subject={location.name} onPress={onMenuPress} />
            </View>
            <ConnectorStatus location={location} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: 14 },
    header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.gap },
    target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, borderRadius: RADII.row },
    textBlock: { flex: 1 },
});
