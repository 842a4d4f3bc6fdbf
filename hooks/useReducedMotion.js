import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

// One system subscription serves every caller. Reanimated's hook would add it to the web entry chunk.
const useMotionStore = create((set) => {
    const handleChange = (isReduced) => set({ isReduced });
    AccessibilityInfo.isReduceMotionEnabled().then(handleChange);
    AccessibilityInfo.addEventListener('reduceMotionChanged', handleChange);
    return { isReduced: false };
});

export function useReducedMotion() {
    return useMotionStore((state) => state.isReduced);
}
