import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/tokens';
import { useServerTime } from '../../hooks/useServerTime';
import { useShareActions } from '../../hooks/useShareActions';
import { getShareCaption } from '../../utils/shares';
import AppText from '../AppText';
import Button from '../Button';
import IconDisc from '../IconDisc';
import ListRow from '../ListRow';
import MenuButton from '../MenuButton';
import EndDateSheet from './EndDateSheet';
import ShareMenu from './ShareMenu';

export default function ShareRow({ share }) {
    const { inviteeEmail } = share;
    const isActive = share.state === 'active';
    const caption = getShareCaption(share, useServerTime());
    const actions = useShareActions(share);
    const [sheetType, setSheetType] = useState(null);
    const openMenu = () => setSheetType('menu');
    const closeSheet = () => setSheetType(null);

    return (
        <View style={styles.row}>
            <ListRow
                aria-label={`${inviteeEmail}, ${caption}`}
                leading={
                    <IconDisc>
                        {isActive ? (
                            <AppText variant="label">{inviteeEmail[0].toUpperCase()}</AppText>
                        ) : (
                            <Mail size={18} color={COLORS.text} />
                        )}
                    </IconDisc>
                }
                title={inviteeEmail}
                subtitle={caption}
                onPress={openMenu}
                style={styles.target}
            />
            {isActive ? (
                <Button
                    label="Revoke"
                    aria-label={`Revoke ${inviteeEmail}`}
                    variant="plain"
                    size="small"
                    color={COLORS.error}
                    isLoading={actions.isRevoking}
                    onPress={actions.confirmRevocation}
                    style={styles.revokeButton}
                />
            ) : (
                <MenuButton subject={inviteeEmail} onPress={openMenu} />
            )}
            {sheetType === 'menu' && (
                <ShareMenu
                    share={share}
                    actions={actions}
                    onEndDatePress={() => setSheetType('endDate')}
                    onClose={closeSheet}
                />
            )}
            {sheetType === 'endDate' && (
                <EndDateSheet
                    endsAt={share.endsAt}
                    onSave={(endsAt) => actions.updateShare({ endsAt })}
                    onClose={closeSheet}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
    target: { flex: 1 },
    revokeButton: { paddingHorizontal: 12 },
});
