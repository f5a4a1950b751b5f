import React from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '@services/types';

const PALETTES = {
  light: { land: '#ECEAE4', park: '#CFE6C4', water: '#B5D7EE', road: '#FFF' },
  dark: { land: '#20292A', park: '#1F3A2B', water: '#1A3446', road: '#3A4647' },
};

const svgStyle = { position: 'absolute', inset: 0 } as const;

/** An invented street plan with a pin at its centre. */
export function MapView({ lat, lng, colorScheme, style }: MapViewProps) {
  const palette = PALETTES[colorScheme];
  return (
    <View style={style}>
      <svg
        role="img"
        aria-label={`Map centred on ${lat}, ${lng}`}
        width="100%"
        height="100%"
        viewBox="0 0 400 300"
        preserveAspectRatio="xMidYMid slice"
        style={svgStyle}
      >
        <rect width="400" height="300" fill={palette.land} />
        <path
          d="M268 62l66-8 8 62-68 8zM52 140l62-6 6 52-62 8z"
          fill={palette.park}
        />
        <g fill="none">
          <path
            d="M0 240c90-40 160 20 240-14s110-30 160-20"
            stroke={palette.water}
            strokeWidth="22"
          />
          <g stroke={palette.road}>
            <path
              d="M0 72l400-40M0 136l400-16M30 0l34 300M104 0l30 300M254 0l28 300M332 0l34 300M0 284l400-18"
              strokeWidth="5"
            />
            <path d="M0 208l400-56M168 0l26 300" strokeWidth="11" />
          </g>
        </g>
        <path
          d="M200 160c-10-13-17-21-17-30a17 17 0 0 1 34 0c0 9-7 17-17 30z"
          fill="#0E7F5B"
          stroke="#FFF"
          strokeWidth="2"
        />
        <circle cx="200" cy="130" r="6" fill="#FFF" />
      </svg>
    </View>
  );
}
