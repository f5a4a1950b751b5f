import React, { useEffect, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Camera, CameraViewProps, LocalPhoto } from '@services/types';

import { encodePhoto } from './photos';
import { push } from './push';
import { requestPermission, settings } from './state';

const WIDTH = 720;
const HEIGHT = 960;

let frameCount = 0;

/** Draws a kitchen worktop. Its colours and layout differ on every call. */
function drawFrame(): LocalPhoto {
  frameCount += 1;
  const hue = (frameCount * 67 + 110) % 360;
  const potX = 110 + ((frameCount * 53) % 220);
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH;
  canvas.height = HEIGHT;
  const context = canvas.getContext('2d')!;
  const drawBox = (color: string, [x, y, width, height, radius]: number[]) => {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(x, y, width, height, radius);
    context.fill();
  };

  drawBox('#F4F1EA', [0, 0, WIDTH, HEIGHT, 0]);
  for (let row = 0; row < 11; row++) {
    for (let x = (row % 2) * -60; x < WIDTH; x += 120) {
      drawBox(`hsl(${hue} 28% 78%)`, [x + 3, row * 60 + 3, 114, 54, 6]);
    }
  }
  drawBox('#8A6242', [60, 300, 600, 20, 6]);
  for (let index = 0; index < 5; index++) {
    const x = 96 + index * 110;
    drawBox(`hsl(${20 + index * 22} 70% 55%)`, [x, 200, 80, 100, 14]);
    drawBox('#3B4541', [x + 8, 184, 64, 20, 6]);
  }
  drawBox('#59645F', [potX - 36, 510, 352, 20, 10]);
  drawBox(`hsl(${hue + 180} 55% 45%)`, [potX, 480, 280, 180, 28]);
  drawBox('#3B4541', [potX - 8, 466, 296, 24, 12]);
  drawBox('#3B4541', [potX + 116, 440, 48, 32, 12]);
  drawBox('#DDE2E1', [0, 656, WIDTH, 44, 0]);
  drawBox('#A9B2B0', [0, 700, WIDTH, 260, 0]);
  drawBox('#C3CAC8', [24, 724, 324, 260, 12]);
  drawBox('#C3CAC8', [372, 724, 324, 260, 12]);
  return encodePhoto(canvas, `camera-${frameCount}.jpg`);
}

function CameraView({ ref, style, onError }: CameraViewProps) {
  const [frame, setFrame] = useState(drawFrame);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      setFrame(drawFrame());
      return frame;
    },
  }));

  useEffect(() => {
    if (!settings.hasCamera) {
      onError(new Error('No camera device: settings.hasCamera is false'));
    }
  }, [onError]);

  return (
    <View style={style}>
      <Image source={{ uri: frame.uri }} style={StyleSheet.absoluteFill} />
    </View>
  );
}

export const camera: Camera = {
  requestPermission: () => requestPermission('cameraPermission'),
  openSettings: push.openSettings,
  CameraView,
};
