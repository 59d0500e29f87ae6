import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { HEIGHT, landscape, WIDTH } from '../utils/landscape';

/** Fills its parent with mountains drawn from `seed`. `palette` picks one of the theme's `skies`. */
export function Scenery({ seed = '', palette }) {
    const skyId = `sky${useId().replace(/\W/g, '')}`;
    const { sky, sun, layers } = landscape(seed, palette);
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMax slice">
                <Defs>
                    <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
                        {[0.1, 0.45, 0.7].map((offset, index) => (
                            <Stop key={offset} offset={offset} stopColor={sky[index]} />
                        ))}
                    </LinearGradient>
                </Defs>
                <Rect width={WIDTH} height={HEIGHT} fill={`url(#${skyId})`} />
                <Circle cx={sun.x} cy={sun.y} r={22} fill={sun.color} opacity={0.2} />
                <Circle cx={sun.x} cy={sun.y} r={13} fill={sun.color} />
                {layers.map(({ path, color }) => (
                    <Path key={color} d={path} fill={color} />
                ))}
            </Svg>
        </View>
    );
}
