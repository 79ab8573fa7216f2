import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { BORDER_WIDTH, radius, space, TOUCH_TARGET, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { ALL_DRONES, type DayFieldProps, type DroneFieldProps } from './fields';

export function DroneField({ drones, value, onChange }: DroneFieldProps): ReactElement {
  return (
    <View style={styles.select}>
      <select
        aria-label="Drone"
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value || undefined)}
        style={{ ...useFieldStyle(), appearance: 'none', paddingRight: TOUCH_TARGET }}
      >
        <option value="">{ALL_DRONES}</option>
        {drones.map(({ id, name }) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
      </select>
      <View style={styles.arrow}>
        <Icon name="chevron-down" size={18} />
      </View>
    </View>
  );
}

export function DayField({ label, value, onChange }: DayFieldProps): ReactElement {
  // While a year is typed it reads 0002, 0020 and 0202, which the field must keep but not report.
  const [draft, setDraft] = useState<string>();
  return (
    <input
      type="date"
      aria-label={label}
      min="1000-01-01"
      max="9998-12-31"
      value={draft ?? value ?? ''}
      onChange={({ target }) => {
        setDraft(target.value);
        onChange((target.validity.valid && target.value) || undefined);
      }}
      onBlur={() => setDraft(undefined)}
      style={useFieldStyle()}
    />
  );
}

function useFieldStyle(): CSSProperties {
  const { colors } = useTheme();
  return {
    boxSizing: 'border-box',
    width: '100%',
    height: TOUCH_TARGET,
    padding: `0 ${space.md}px`,
    border: `${BORDER_WIDTH}px solid ${colors.border}`,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    // Safari on a phone zooms the page in on any smaller field.
    fontSize: 16,
  };
}

const styles = StyleSheet.create({
  select: { justifyContent: 'center' },
  arrow: { position: 'absolute', right: space.md, pointerEvents: 'none' },
});
