import { METRES_IN_A_MILE } from '@packstring/rules/geo';
import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { frameOfRegion, markerKey, regionOfFrame, viewOf } from './frames';
import { CentreDot, MarkerBadge, markerLabel } from './MarkerBadge';
import { paint } from './paint';

const MIDDLE = { x: 0.5, y: 0.5 };

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/**
 * Fills its parent with a map, which moves to each new `frame`. `circle` is `{ lat, lng, miles }`, and `markers` come
 * from the server. `onViewChange` gets what shows, and its middle, whenever the map comes to rest.
 * A `still` map is only a picture.
 */
export function AreaMap({
    label,
    frame,
    circle,
    markers = [],
    selectedKey,
    still,
    onMarkerPress,
    onPress,
    onViewChange,
}) {
    const map = useRef(null);
    const { width } = useWindowDimensions();
    const report = (region) =>
        onViewChange?.(viewOf(frameOfRegion(region), width), { lat: region.latitude, lng: region.longitude });

    useEffect(() => {
        map.current?.animateToRegion(regionOfFrame(frame));
    }, [frame]);

    function press({ nativeEvent: { action, coordinate } }) {
        // A tap on a marker can reach the map as well.
        if (action !== 'marker-press') onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
    }

    return (
        <View style={[StyleSheet.absoluteFill, still && { pointerEvents: 'none' }]}>
            <MapView
                ref={map}
                accessibilityLabel={label}
                initialRegion={regionOfFrame(frame)}
                rotateEnabled={false}
                pitchEnabled={false}
                toolbarEnabled={false}
                moveOnMarkerPress={false}
                onMapReady={() => report(regionOfFrame(frame))}
                onRegionChangeComplete={report}
                onPress={press}
                style={StyleSheet.absoluteFill}
            >
                {circle && (
                    <Circle
                        center={coordinateOf(circle)}
                        radius={circle.miles * METRES_IN_A_MILE}
                        strokeWidth={2}
                        strokeColor={paint.circle}
                        fillColor={paint.circleFill}
                    />
                )}
                {circle && (
                    <Marker coordinate={coordinateOf(circle)} anchor={MIDDLE} tappable={false}>
                        <CentreDot />
                    </Marker>
                )}
                {markers.map((marker) => (
                    <Marker
                        key={markerKey(marker)}
                        accessibilityRole="button"
                        accessibilityLabel={markerLabel(marker)}
                        coordinate={coordinateOf(marker)}
                        anchor={MIDDLE}
                        zIndex={markerKey(marker) === selectedKey ? 2 : 1}
                        stopPropagation
                        onPress={() => onMarkerPress(marker)}
                    >
                        <MarkerBadge marker={marker} selected={markerKey(marker) === selectedKey} />
                    </Marker>
                ))}
            </MapView>
        </View>
    );
}
