import { useCallback } from 'react';

import {
  type GuidanceSheet,
  selectGuidanceSheet,
  setGuidanceSheet,
} from '../../store/guidance-sheet-slice.ts';
import { useAppDispatch, useAppSelector } from '../app/useAppStore.ts';

export function useGuidanceSheet() {
  const dispatch = useAppDispatch();
  return {
    sheet: useAppSelector(selectGuidanceSheet),
    openSheet: (sheet: GuidanceSheet) => void dispatch(setGuidanceSheet(sheet)),
    closeSheet: useCallback(() => void dispatch(setGuidanceSheet(undefined)), [dispatch]),
  };
}
