import Mapbox from '@rnmapbox/maps';
import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { lightTheme } from '@app/theme';
import type { MapViewProps } from '../types';

const MARKER_STYLE = {
  circleRadius: 9,
  circleColor: lightTheme.colors.brand,
  circleStrokeWidth: 3,
  circleStrokeColor: lightTheme.colors.onBrand,
};

function AddressMap({ lat, lng, colorScheme }: MapViewProps): ReactElement {
  const coordinates = [lng, lat];
  return (
    <Mapbox.MapView
      style={StyleSheet.absoluteFill}
      styleURL={
        colorScheme === 'dark' ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Street
      }
      // Android's default SurfaceView ignores rounded corners.
      surfaceView={false}
      scaleBarEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
    >
      <Mapbox.Camera
        centerCoordinate={coordinates}
        zoomLevel={15}
        animationMode="none"
        animationDuration={0}
      />
      <Mapbox.ShapeSource id="premises" shape={{ type: 'Point', coordinates }}>
        <Mapbox.CircleLayer id="premises-marker" style={MARKER_STYLE} />
      </Mapbox.ShapeSource>
    </Mapbox.MapView>
  );
}

export function createMapView(
  accessToken: string,
): ComponentType<MapViewProps> {
  // On Android, mounting a map or setting telemetry without a token crashes.
  async function configureMapbox(): Promise<void> {
    await Mapbox.setAccessToken(accessToken);
    Mapbox.setTelemetryEnabled(false);
  }

  return function MapView(props: MapViewProps): ReactElement {
    const [isConfigured, setIsConfigured] = useState(false);

    useEffect(() => {
      void configureMapbox().then(() => setIsConfigured(true));
    }, []);

    return (
      <View style={props.style}>
        {isConfigured && <AddressMap {...props} />}
      </View>
    );
  };
}
