// A React view on a Leaflet map.
import type { Point } from '@domain/venue/regions';
import { divIcon, marker, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useState, type PropsWithChildren } from 'react';
import { createPortal } from 'react-dom';
import type { MapMark } from './surface';

interface LeafletMarkProps {
  map: LeafletMap;
  at: Point;
  /** Makes it a button that stands on the point. Otherwise it is a caption, centred there, beneath the buttons. */
  button?: Pick<MapMark, 'size' | 'spoken' | 'onPress'>;
}

const CENTRED = 'width: max-content; transform: translate(-50%, -50%)';

export function LeafletMark({
  map,
  at: { lat, lon },
  button,
  children,
}: PropsWithChildren<LeafletMarkProps>) {
  const [holder] = useState(() => {
    const element = document.createElement('div');
    element.setAttribute('aria-hidden', 'true');
    if (!button) element.style.cssText = CENTRED;
    return element;
  });
  const { width = 0, height = 0 } = button?.size ?? {};
  const spoken = button?.spoken;
  const press = useEffectEvent(() => button?.onPress());

  useEffect(() => {
    const pressable = spoken !== undefined;
    const placed = marker([lat, lon], {
      icon: divIcon({
        html: holder,
        className: '',
        iconSize: [width, height],
        iconAnchor: [width / 2, height],
      }),
      interactive: pressable,
      keyboard: pressable,
      // Panning a pin into view as it takes the focus would move it from under the finger.
      autoPanOnFocus: false,
      pane: pressable ? 'markerPane' : 'shadowPane',
    })
      .on('click', () => press())
      .on('keypress', ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && press())
      .addTo(map);
    if (pressable) placed.getElement()?.setAttribute('aria-label', spoken);
    return () => void placed.remove();
  }, [map, holder, lat, lon, width, height, spoken]);

  return createPortal(children, holder);
}
