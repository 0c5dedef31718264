import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { SectionTitle } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../hooks/useTheme';
import { MARKER_COLORS, RADIUS, SIZE } from '../../../theme';
import { MARKER_ICONS } from '../markerAppearance';

/** A narrower window cannot fit eight touch targets in one row. */
const MIN_SINGLE_ROW_WINDOW_WIDTH = 390;

interface PickerProps {
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function ColorPicker({ selectedIndex, onSelect }: PickerProps) {
  const { colors } = useTheme();
  const hasTwoRows = useWindowDimensions().width < MIN_SINGLE_ROW_WINDOW_WIDTH;
  return (
    <View>
      <SectionTitle title="Colour" />
      <View role="radiogroup" aria-label="Colour" style={styles.colors}>
        {MARKER_COLORS.map(({ name, value }, index) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={[styles.colorOption, hasTwoRows && styles.wideColorOption]}
          >
            {index === selectedIndex && (
              <View
                style={[styles.ring, { borderColor: colors.textPrimary }]}
              />
            )}
            <View
              style={[
                styles.swatch,
                { backgroundColor: value, borderColor: colors.onAccentDivider },
              ]}
            >
              {index === selectedIndex && (
                <Icon name="checkmark" color="onAccent" />
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export function IconPicker({
  selectedIndex,
  colorIndex,
  onSelect,
}: PickerProps & { colorIndex: number }) {
  const { colors } = useTheme();
  const selectedColor = MARKER_COLORS[colorIndex]?.value;
  return (
    <View>
      <SectionTitle title="Icon" />
      <View role="radiogroup" aria-label="Icon" style={styles.icons}>
        {MARKER_ICONS.map(({ name, value }, index) => {
          const isSelected = index === selectedIndex;
          const backgroundColor = isSelected
            ? selectedColor
            : colors.surfaceRaised;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onSelect(index)}
              style={[styles.iconOption, { backgroundColor }]}
            >
              <Icon
                name={value}
                size={22}
                color={isSelected ? 'onAccent' : 'textPrimary'}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  colors: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    // Widens each of eight options to a full touch target at 390 points.
    marginHorizontal: -1,
  },
  colorOption: {
    width: '12.5%',
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  wideColorOption: { width: '25%' },
  ring: {
    position: 'absolute',
    width: 42,
    height: 42,
    borderWidth: 2,
    borderRadius: RADIUS.full,
  },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
  icons: { flexDirection: 'row', justifyContent: 'space-between' },
  iconOption: {
    width: '15%',
    minWidth: SIZE.touchTarget,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
