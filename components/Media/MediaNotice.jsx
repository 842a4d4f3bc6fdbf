import { ActivityIndicator, StyleSheet, View } from 'react-native';
import TileIcon from '../Tiles/TileIcon';
import TileText from '../Tiles/TileText';
import { APP_NOTICE_COLORS } from './mediaColors';

/** Explains why there is no picture. A notice without an icon is a wait, and shows a spinner. */
export default function MediaNotice({
    notice: { iconId, title, hint },
    fontSize = 15,
    colors = APP_NOTICE_COLORS,
}) {
    return (
        <View style={[styles.notice, { gap: fontSize * 0.4 }]}>
            {iconId ? (
                <TileIcon
                    iconId={iconId}
                    size={fontSize * 2.8}
                    color={colors.glyph}
                    discColor={colors.disc}
                />
            ) : (
                <ActivityIndicator aria-hidden color={colors.stateText} />
            )}
            <TileText size={fontSize} color={colors.text} weight="semiBold" lineCount={2} style={styles.text}>
                {title}
            </TileText>
            {hint && (
                <TileText
                    size={fontSize * 0.87}
                    color={colors.stateText}
                    lineCount={4}
                    style={[styles.text, { maxWidth: fontSize * 18 }]}
                >
                    {hint}
                </TileText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
    text: { textAlign: 'center' },
});
