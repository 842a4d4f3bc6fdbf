import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';
import { COLORS, FONTS, MAX_WIDTHS_PX, RADII } from '../../constants/tokens';
import { usePairing } from '../../hooks/kiosk/usePairing';
import { useFormFactor } from '../../hooks/useFormFactor';
import { formatPairingCode } from '../../utils/kiosk/pairingForm';
import AppText from '../AppText';
import Card from '../Card';
import FormScrollView from '../FormScrollView';
import IconDisc from '../IconDisc';
import QueryPlaceholder from '../QueryPlaceholder';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import StatusChip from '../StatusChip';
import QrCode from './QrCode';

const WIDE_LAYOUT_WIDTH_PX = 860;
const STEPS = [
    'Scan the code with your phone, or type it in Tilelight under Settings › Screens.',
    'Choose the panels this screen may show.',
    "Hang it up. It can't edit, share or buy anything.",
];

function PairingCard({ qrSizePx, style }) {
    const { pairingQuery, isServerUnreachable } = usePairing();
    const { data: pairing, error } = pairingQuery;
    return (
        <Card style={[styles.card, style]}>
            {pairing && !error ? (
                <View style={styles.codeBlock}>
                    <QrCode label="Pairing QR code" text={pairing.confirmUrl} sizePx={qrSizePx} />
                    <AppText testID="pairingCode" selectable maxFontSizeMultiplier={1.2} style={styles.code}>
                        {formatPairingCode(pairing.code)}
                    </AppText>
                    <View>
                        {isServerUnreachable ? (
                            <StatusChip tone="error" icon={CloudOff} label="Can't reach server" />
                        ) : (
                            <StatusChip tone="accent" icon={Hourglass} label="Waiting for your phone" />
                        )}
                    </View>
                </View>
            ) : (
                <QueryPlaceholder query={pairingQuery} rowHeights={[qrSizePx, 56, 32]} />
            )}
        </Card>
    );
}

export default function WallDisplayScreen() {
    const { isWide } = useFormFactor();
    return (
        <Screen>
            <ScreenHeader title="Use as a wall display" backHref="/sign-in" />
            <FormScrollView maxWidth={isWide ? WIDE_LAYOUT_WIDTH_PX : MAX_WIDTHS_PX.form}>
                <View style={[styles.content, isWide && styles.contentWide]}>
                    <PairingCard qrSizePx={isWide ? 260 : 208} style={isWide && styles.fill} />
                    <View style={[styles.steps, isWide && styles.fill]}>
                        {isWide && <AppText variant="pageTitle">Pair this screen</AppText>}
                        {STEPS.map((step, index) => (
                            <View key={step} style={styles.step}>
                                <IconDisc size={36} backgroundColor={COLORS.accentSoft}>
                                    <AppText variant="label" color={COLORS.textAccent}>
                                        {index + 1}
                                    </AppText>
                                </IconDisc>
                                <AppText style={styles.fill}>{step}</AppText>
                            </View>
                        ))}
                    </View>
                </View>
            </FormScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: 28 },
    contentWide: { flexDirection: 'row', alignItems: 'center', gap: 48, paddingBottom: 56 },
    fill: { flex: 1 },
    card: { padding: 28, borderRadius: RADII.sheet },
    codeBlock: { alignItems: 'center', gap: 14 },
    code: { fontFamily: FONTS.bold, fontSize: 40, lineHeight: 50, letterSpacing: 4 },
    steps: { gap: 20 },
    step: { flexDirection: 'row', alignItems: 'center', gap: 14 },
});
