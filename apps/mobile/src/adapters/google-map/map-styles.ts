import { MAP_COLORS, type MapColors, type ThemeName } from '@virage/theme';
import type { MapStyleElement } from 'react-native-maps';

function createColorRule(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

function createMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    createColorRule('all', 'geometry.fill', colors.land),
    createColorRule('all', 'labels.text.fill', colors.label),
    createColorRule('all', 'labels.text.stroke', colors.labelHalo),
    createColorRule('landscape.man_made', 'geometry.stroke', colors.buildingOutline),
    createColorRule('poi.park', 'geometry.fill', colors.park),
    createColorRule('water', 'geometry.fill', colors.water),
    createColorRule('road', 'geometry.fill', colors.road),
    createColorRule('road', 'geometry.stroke', colors.roadOutline),
    createColorRule('road.arterial', 'geometry.fill', colors.majorRoad),
    createColorRule('road.highway', 'geometry.fill', colors.majorRoad),
    // The app draws the places of its own server, which are the ones that open the Place card.
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  ];
}

export const MAP_STYLES: Record<ThemeName, MapStyleElement[]> = {
  day: createMapStyle(MAP_COLORS.day),
  night: createMapStyle(MAP_COLORS.night),
};
