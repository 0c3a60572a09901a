import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/** Draws the map as views with the test ids `map` and `polyline`. A marker is a labelled button. */
export function createFakeMap() {
  const cameras = [];

  function MapView({ ref, accessibilityLabel, ...props }) {
    useImperativeHandle(ref, () => ({ moveCamera: (camera) => cameras.push(camera) }), []);
    return <View testID="map" {...props} />;
  }

  function MapPolyline(props) {
    return <View testID="polyline" {...props} />;
  }

  function MapMarker(props) {
    return <Pressable testID="marker" role={props.onPress ? 'button' : 'img'} {...props} />;
  }

  return { cameras, components: { MapView, MapPolyline, MapMarker } };
}
