import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type DimensionValue, type ImageSourcePropType } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { lightTints, radius, type TextVariant, type TintName } from '../tokens';
import { Text } from './Text';

export interface ThumbnailProps {
  /** Supplies the initials and the tint when there is no picture. */
  name: string;
  source?: ImageSourcePropType;
  tint?: TintName;
  size?: number;
  /** Defaults to `size`. */
  width?: DimensionValue;
  /** Called when `source` fails to load. */
  onError?: () => void;
}

const tintNames = Object.keys(lightTints) as TintName[];

function getInitials(name: string): string {
  const words = name.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? [];
  return words
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

function deriveTintName(name: string): TintName {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return tintNames[checksum % tintNames.length] ?? 'blue';
}

function getInitialsVariant(size: number): TextVariant {
  if (size < 40) {
    return 'small';
  }
  return size > 60 ? 'amount' : 'title';
}

export function Thumbnail({ name, source, tint, size = 52, width = size, onError }: ThumbnailProps): ReactElement {
  const { fill, text } = useTheme().tints[tint ?? deriveTintName(name)];
  const pictureSize = size * 0.72;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: fill, height: size, width }]}>
      {source ? (
        <Image
          source={source}
          onError={onError}
          resizeMode="contain"
          style={{ height: pictureSize, width: pictureSize }}
        />
      ) : (
        <Text variant={getInitialsVariant(size)} weight="extrabold" allowFontScaling={false} style={{ color: text }}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', borderRadius: radius.control, justifyContent: 'center' },
});
