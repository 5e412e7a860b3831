import type { MapStyleElement } from 'react-native-maps';

import { DARK_THEME, LIGHT_THEME } from '../../theme/themes';

/** Muted colours, so that the route is the brightest element of the map. */
export const MAP_COLORS = {
  dark: {
    ground: DARK_THEME.colors.mapBackground,
    park: '#14263A',
    water: '#0A1120',
    road: '#2D3F63',
    highway: '#3B4F78',
    label: '#94A3B8',
  },
  light: {
    ground: LIGHT_THEME.colors.mapBackground,
    park: '#DFEAE2',
    water: '#C9D9EC',
    road: '#FFFFFF',
    highway: '#D5DAE3',
    label: '#4B5563',
  },
};

function createMapStyle(colors: typeof MAP_COLORS.dark): MapStyleElement[] {
  const hidden = [{ visibility: 'off' }];
  return [
    { elementType: 'geometry', stylers: [{ color: colors.ground }] },
    { elementType: 'labels.icon', stylers: hidden },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.ground }] },
    {
      featureType: 'administrative.country',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.highway }],
    },
    { featureType: 'poi', elementType: 'labels', stylers: hidden },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: colors.highway }] },
    { featureType: 'transit', stylers: hidden },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
  ];
}

export const MAP_STYLES = {
  dark: createMapStyle(MAP_COLORS.dark),
  light: createMapStyle(MAP_COLORS.light),
};
