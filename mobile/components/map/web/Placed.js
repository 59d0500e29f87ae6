import { wrapLng } from '@packstring/rules/geo';
import { divIcon, marker as createMarker } from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

const BARE_BUTTON = {
    display: 'block',
    padding: 0,
    border: 0,
    borderRadius: 22,
    background: 'none',
    cursor: 'pointer',
};

function createHolder() {
    const holder = document.createElement('div');
    Object.assign(holder.style, { position: 'absolute', width: 'max-content', transform: 'translate(-50%, -50%)' });
    return holder;
}

/** Centres its children on a point of the map. With `onPress` they are a button. A higher `level` lies on top. */
export function Placed({ map, lat, lng, level = 0, label, selected, onPress, children }) {
    const [holder] = useState(createHolder);
    const isButton = Boolean(onPress);
    const press = useEffectEvent(() => onPress());

    useEffect(() => {
        const nearestCopy = () => [lat, wrapLng(lng, map.getCenter().lng)];
        const marker = createMarker(nearestCopy(), {
            icon: divIcon({ html: holder, className: '', iconSize: [0, 0] }),
            interactive: isButton,
            keyboard: false,
            zIndexOffset: level * 10_000,
        });
        const follow = () => marker.setLatLng(nearestCopy());
        marker.on('click', () => press()).addTo(map);
        map.on('moveend', follow);
        return () => {
            map.off('moveend', follow);
            marker.remove();
        };
    }, [map, holder, lat, lng, level, isButton]);

    // Leaflet hears the click, since it knows a drag from a tap.
    const content = isButton ? (
        <button type="button" aria-label={label} aria-pressed={selected} style={BARE_BUTTON}>
            {children}
        </button>
    ) : (
        <div aria-hidden style={{ pointerEvents: 'none' }}>
            {children}
        </div>
    );
    return createPortal(content, holder);
}
