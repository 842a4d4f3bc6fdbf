import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/tokens';
import AppText from './AppText';
import Card from './Card';
import MenuButton from './MenuButton';
import Touchable from './Touchable';

const PREVIEW_ASPECT_RATIO = 1.5;
const PREFERRED_CARD_WIDTH_PX = 260;
const CAPTION_HEIGHT_PX = 48;

export function getPreviewGridLayout(contentWidth) {
    const columnCount = Math.max(2, Math.round(contentWidth / PREFERRED_CARD_WIDTH_PX));
    return { columnCount, cardHeight: contentWidth / columnCount / PREVIEW_ASPECT_RATIO + CAPTION_HEIGHT_PX };
}

/** A card with a picture (`children`) above a title, and a menu button if `onMenuPress` is given. */
export default function PreviewCard({ title, subtitle, onMenuPress, style, children, ...touchableProps }) {
    return (
        <Card style={[styles.card, style]}>
            <Touchable
                aria-label={`${title}, ${subtitle}`}
                onLongPress={onMenuPress}
                style={styles.target}
                {...touchableProps}
            >
                <View aria-hidden style={styles.preview}>
                    {children}
                </View>
                <View style={styles.caption}>
                    <AppText variant="label" numberOfLines={2}>
                        {title}
                    </AppText>
                    <AppText
                        variant="caption"
                        numberOfLines={2}
                        style={onMenuPress && styles.subtitleBesideMenu}
                    >
                        {subtitle}
                    </AppText>
                </View>
            </Touchable>
            {onMenuPress && <MenuButton subject={title} onPress={onMenuPress} style={styles.menuButton} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, padding: 0 },
    target: { flexGrow: 1, padding: 6, borderRadius: RADII.card },
    preview: { aspectRatio: PREVIEW_ASPECT_RATIO, overflow: 'hidden', borderRadius: RADII.row },
    caption: { padding: 9, paddingBottom: 8 },
    subtitleBesideMenu: { paddingRight: 16 },
    menuButton: { position: 'absolute', right: 0, bottom: 0 },
});
