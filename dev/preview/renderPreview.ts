import type { ComponentType } from 'react';
import { AppRegistry, Dimensions } from 'react-native';
import type { ScaledSize } from 'react-native';

import { getFontScale } from './fontScale';

function toPhoneSize(size: ScaledSize): ScaledSize {
  return {
    ...size,
    width: document.body.clientWidth,
    fontScale: getFontScale(),
  };
}

/** Makes `Dimensions` report the phone column and the emulated font scale. */
function emulatePhoneDimensions(): void {
  const { get, addEventListener } = Dimensions;
  Dimensions.get = dimension => toPhoneSize(get.call(Dimensions, dimension));
  Dimensions.addEventListener = (type, listener) =>
    addEventListener.call(Dimensions, type, sizes =>
      listener({
        window: toPhoneSize(sizes.window),
        screen: toPhoneSize(sizes.screen),
      }),
    );
}

export function renderPreview(Root: ComponentType): void {
  emulatePhoneDimensions();
  AppRegistry.registerComponent('Preview', () => Root);
  AppRegistry.runApplication('Preview', {
    rootTag: document.getElementById('root'),
  });
}
