import type { GridCategory } from '@virage/contracts';
import { useCallback } from 'react';

import {
  type GuidanceSheetState,
  selectGuidanceSheet,
  setGuidanceSheet,
} from '../../store/guidance-sheet-slice.ts';
import { useAppDispatch, useAppSelector } from '../app/useAppStore.ts';

export function useGuidanceSheet() {
  const dispatch = useAppDispatch();
  return {
    ...useAppSelector(selectGuidanceSheet),
    openSheet: (sheet: GuidanceSheetState['sheet'], category?: GridCategory) =>
      void dispatch(setGuidanceSheet({ sheet, category })),
    closeSheet: useCallback(() => void dispatch(setGuidanceSheet({})), [dispatch]),
  };
}
