import { useRef } from 'react';

import { space } from '../constants/theme';

/** For a Screen's `scrollRef`. `scrollPast()` brings into view what follows the first child, which takes `onLayout`. */
export function useScrollPast() {
    const scrollRef = useRef(null);
    const height = useRef(0);
    return {
        scrollRef,
        onLayout(event) {
            height.current = event.nativeEvent.layout.height;
        },
        scrollPast: () => scrollRef.current?.scrollTo({ y: height.current + space.xl }),
    };
}
