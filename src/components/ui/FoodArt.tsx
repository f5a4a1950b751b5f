import {
  Image,
  type ImageSourcePropType,
  type ImageStyle,
  type StyleProp,
} from 'react-native';

// Microsoft's Fluent Emoji (MIT). Each file is required separately so that only these are bundled.
const ART_SOURCES = {
  main: require('@lobehub/fluent-emoji-3d/assets/1f35b.webp'),
  small_plate: require('@lobehub/fluent-emoji-3d/assets/1f95f.webp'),
  bakery: require('@lobehub/fluent-emoji-3d/assets/1f35e.webp'),
  pastry: require('@lobehub/fluent-emoji-3d/assets/1f950.webp'),
  sushi: require('@lobehub/fluent-emoji-3d/assets/1f363.webp'),
  salad: require('@lobehub/fluent-emoji-3d/assets/1f957.webp'),
  sandwich: require('@lobehub/fluent-emoji-3d/assets/1f96a.webp'),
  deli: require('@lobehub/fluent-emoji-3d/assets/1f9c0.webp'),
  soup: require('@lobehub/fluent-emoji-3d/assets/1f372.webp'),
  catering: require('@lobehub/fluent-emoji-3d/assets/1f958.webp'),
  pan: require('@lobehub/fluent-emoji-3d/assets/1f373.webp'),
  seedling: require('@lobehub/fluent-emoji-3d/assets/1f331.webp'),
  banknotes: require('@lobehub/fluent-emoji-3d/assets/1f4b7.webp'),
  bell: require('@lobehub/fluent-emoji-3d/assets/1f6ce-fe0f.webp'),
  chat: require('@lobehub/fluent-emoji-3d/assets/1f4ac.webp'),
  camera: require('@lobehub/fluent-emoji-3d/assets/1f4f8.webp'),
  hourglass: require('@lobehub/fluent-emoji-3d/assets/23f3.webp'),
  mailbox: require('@lobehub/fluent-emoji-3d/assets/1f4ec.webp'),
  key: require('@lobehub/fluent-emoji-3d/assets/1f511.webp'),
  celebration: require('@lobehub/fluent-emoji-3d/assets/1f389.webp'),
} satisfies Record<string, ImageSourcePropType>;

export type FoodArtName = keyof typeof ART_SOURCES;

interface FoodArtProps {
  name: FoodArtName;
  size: number;
  style?: StyleProp<ImageStyle>;
}

/** A decorative illustration, hidden from screen readers. */
export function FoodArt({ name, size, style }: FoodArtProps) {
  return (
    <Image
      aria-hidden
      source={ART_SOURCES[name]}
      resizeMode="contain"
      fadeDuration={0}
      style={[{ width: size, height: size }, style]}
    />
  );
}
