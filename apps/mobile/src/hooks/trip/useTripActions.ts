import { useNavigation } from '@react-navigation/native';
import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import { setMapFollowing } from '../../store/map-slice.ts';
import { tripPlanningSlice } from '../../store/trip-planning-slice.ts';
import { useAppDispatch } from '../app/useAppStore.ts';

/** `showCategory`, `showPlace` and `previewRoute` also return to the Map from any screen. */
export function useTripActions() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return useMemo(() => {
    const { openCategory, openPlace, openPlan, ...editActions } = bindActionCreators(
      tripPlanningSlice.actions,
      dispatch,
    );
    const addMapNavigation =
      <Payload>(action: (payload: Payload) => unknown) =>
      (payload: Payload) => {
        dispatch(setMapFollowing(false));
        action(payload);
        navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
      };
    return {
      ...editActions,
      showCategory: addMapNavigation(openCategory),
      showPlace: addMapNavigation(openPlace),
      previewRoute: addMapNavigation(openPlan),
    };
  }, [dispatch, navigation]);
}
