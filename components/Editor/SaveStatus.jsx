import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet, View } from 'react-native';
import { joinStateText } from '../../utils/tiles/describeTile';
import AppText from '../AppText';

const STATUSES = {
    saved: { Icon: Check, text: 'Saved' },
    saving: { Icon: CloudUpload, text: 'Saving…' },
    retrying: { Icon: CloudOff, text: 'Saving…' },
};

export default function SaveStatus({ status, detail, color }) {
    const { Icon, text } = STATUSES[status];
    return (
        <View role="status" style={styles.status}>
            <Icon size={15} color={color} />
            <AppText variant="caption" color={color} numberOfLines={1} style={styles.text}>
                {joinStateText(text, detail)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    status: { flexDirection: 'row', alignItems: 'center', gap: 5 },
    text: { flexShrink: 1 },
});
