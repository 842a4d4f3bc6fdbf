import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet, View } from 'react-native';
import { SPACING, TONE_COLORS } from '../../../constants/tokens';
import { getTintStyle } from '../../../utils/tint';
import AppText from '../../AppText';
import Button from '../../Button';
import Card from '../../Card';

export default function PermissionNotice({ tone = 'warning', icon: Icon = ShieldAlert, message, action }) {
    return (
        <Card style={[styles.card, getTintStyle(TONE_COLORS[tone])]}>
            <View style={styles.row}>
                <Icon size={20} color={TONE_COLORS[tone]} />
                <AppText style={styles.message}>{message}</AppText>
            </View>
            {action && <Button variant="secondary" size="small" {...action} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 12 },
    row: { flexDirection: 'row', gap: SPACING.gap },
    message: { flex: 1, fontSize: 14, lineHeight: 19 },
});
