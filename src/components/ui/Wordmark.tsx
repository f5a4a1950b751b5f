import { View } from 'react-native';

import { useTheme } from '@app/theme';

import { Text, type TextTone } from './Text';

interface WordmarkProps {
  size?: number;
  tone?: TextTone;
}

export function Wordmark({ size = 40, tone = 'brand' }: WordmarkProps) {
  const { colors } = useTheme();
  const sizeStyle = {
    fontSize: size,
    lineHeight: size * 1.2,
    letterSpacing: size * -0.035,
  };

  return (
    <View accessible role="img" aria-label="Nowtleft">
      <Text
        variant="display"
        tone={tone}
        allowFontScaling={false}
        style={sizeStyle}
      >
        nowtleft
        <Text
          variant="display"
          color={colors.accent}
          allowFontScaling={false}
          style={sizeStyle}
        >
          .
        </Text>
      </Text>
    </View>
  );
}
