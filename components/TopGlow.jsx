import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

export default function TopGlow({ color }) {
    // Screens stay mounted under each other, and SVG ids are global on the web.
    const gradientId = useId();
    return (
        <View aria-hidden style={styles.glow}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
                <Defs>
                    <RadialGradient
                        id={gradientId}
                        cx="50"
                        cy="0"
                        fx="50"
                        fy="0"
                        r="70"
                        gradientUnits="userSpaceOnUse"
                    >
                        <Stop offset="0" stopColor={color} stopOpacity="0.4" />
                        <Stop offset="0.5" stopColor={color} stopOpacity="0.17" />
                        <Stop offset="0.8" stopColor={color} stopOpacity="0.04" />
                        <Stop offset="1" stopColor={color} stopOpacity="0" />
                    </RadialGradient>
                </Defs>
                <Rect width="100" height="100" fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 320, pointerEvents: 'none' },
});
