import type { ComponentType } from 'react';

export type AccountStackParamList = Record<never, never>;

export const ACCOUNT_SCREENS: Record<keyof AccountStackParamList, ComponentType> = {};
