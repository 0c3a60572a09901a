import type { PlaceCategory } from '@virage/contracts';

import type { IconName } from '../../components/ui/Icon.tsx';

export const CATEGORY_ICONS: Record<PlaceCategory, IconName> = {
  fuel: 'fuel',
  parking: 'parking',
  food: 'restaurant-outline',
  hotel: 'bed-outline',
  car_service: 'build-outline',
  pharmacy: 'medkit-outline',
  charging_station: 'flash-outline',
  supermarket: 'cart-outline',
  shop: 'bag-handle-outline',
  bank: 'card-outline',
  health: 'pulse-outline',
  education: 'school-outline',
  police: 'shield-outline',
  post_office: 'mail-outline',
  toilets: 'man-outline',
  worship: 'flame-outline',
  attraction: 'camera-outline',
  leisure: 'ticket-outline',
  park: 'leaf-outline',
  office: 'briefcase-outline',
  airport: 'airplane-outline',
  station: 'train-outline',
  other: 'location-outline',
  address: 'location-outline',
  street: 'trail-sign-outline',
  district: 'map-outline',
  settlement: 'business-outline',
  coordinates: 'location',
};
