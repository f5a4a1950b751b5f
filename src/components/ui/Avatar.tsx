import { StyleSheet } from 'react-native';

import { Gradient } from './Gradient';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
}

/** Returns the first letter or digit of each of the first two words of `name`. */
export function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 60 }: AvatarProps) {
  return (
    <Gradient
      aria-hidden
      name="header"
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 3 },
      ]}
    >
      <Text
        weight="extraBold"
        tone="onBrand"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
