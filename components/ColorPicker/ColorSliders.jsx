import { StyleSheet } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { RADII, TOUCH_TARGET_PX } from '../../constants/tokens';

/** A saturation and brightness pad above a hue slider. `onChange` receives `#RRGGBB` when a drag ends. */
export default function ColorSliders({ color, onChange }) {
    return (
        <ColorPicker
            value={color}
            boundedThumb
            sliderThickness={TOUCH_TARGET_PX}
            thumbSize={36}
            colorAnnouncementFormat="hex"
            onCompleteJS={({ hex }) => onChange(hex.toUpperCase())}
            style={styles.picker}
        >
            <Panel1 accessibilityLabel="Saturation and brightness" style={styles.panel} />
            <HueSlider accessibilityLabel="Hue" style={styles.slider} />
        </ColorPicker>
    );
}

const styles = StyleSheet.create({
    picker: { gap: 16 },
    panel: { height: 180, borderRadius: RADII.card },
    slider: { borderRadius: TOUCH_TARGET_PX / 2 },
});
