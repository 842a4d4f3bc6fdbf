import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { COLORS } from '../constants/tokens';
import AppText from './AppText';

/** An inline error that screen readers announce. Renders nothing without `children`. */
export default function ErrorText({ isCentered = false, children }) {
    useEffect(() => {
        // iOS has no live regions.
        if (children && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(String(children));
    }, [children]);

    if (!children) return null;
    return (
        <AppText
            role="alert"
            aria-live="assertive"
            variant="caption"
            color={COLORS.error}
            style={isCentered && { textAlign: 'center' }}
        >
            {children}
        </AppText>
    );
}
