import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { FlatList, Platform, ScrollView, StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTH, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { dayOf, startOf } from './days';
import { ALL_DRONES, type DayFieldProps, type DroneFieldProps } from './fields';
import { PickerSheet } from './PickerSheet';

const dayFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });

export function DroneField({ drones, value, onChange }: DroneFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const choices = [{ id: undefined, name: ALL_DRONES }, ...drones];
  const chosen = choices.find(({ id }) => id === value)?.name ?? ALL_DRONES;
  return (
    <>
      <Field label="Drone" text={chosen} icon="chevron-down" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet title="Drone" onClose={() => setIsOpen(false)}>
          <FlatList
            data={choices}
            keyExtractor={({ id }) => id ?? ''}
            renderItem={({ item: { id, name } }) => (
              <Touchable
                role="radio"
                aria-checked={id === value}
                style={styles.row}
                onPress={() => {
                  onChange(id);
                  setIsOpen(false);
                }}
              >
                <Text style={styles.text}>{name}</Text>
                {id === value && <Icon name="check" />}
              </Touchable>
            )}
          />
        </PickerSheet>
      )}
    </>
  );
}

/** Android's picker is a dialog of its own. iOS has a calendar view, which needs a sheet. */
export function DayField({ label, value, onChange }: DayFieldProps): ReactElement {
  const [draft, setDraft] = useState<Date>();
  const open = (): void => {
    const date = value ? startOf(value) : new Date();
    if (Platform.OS === 'ios') return setDraft(date);
    DateTimePickerAndroid.open({ value: date, onValueChange: (_, day) => onChange(dayOf(day)) });
  };
  const text = value ? dayFormat.format(startOf(value)) : 'Any day';
  return (
    <>
      <Field label={label} text={text} icon="calendar" onPress={open} />
      {draft && (
        <PickerSheet
          title={label}
          onClose={() => setDraft(undefined)}
          onDone={() => onChange(dayOf(draft))}
        >
          <ScrollView contentContainerStyle={styles.calendar}>
            <DateTimePicker
              testID="calendar"
              display="inline"
              themeVariant="light"
              value={draft}
              onValueChange={(_, day) => setDraft(day)}
            />
          </ScrollView>
        </PickerSheet>
      )}
    </>
  );
}

interface FieldProps {
  label: string;
  text: string;
  icon: IconName;
  onPress: () => void;
}

function Field({ label, text, icon, onPress }: FieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[
        styles.row,
        styles.field,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      <Text numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      <Icon name={icon} size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  field: { borderWidth: BORDER_WIDTH, borderRadius: radius.control },
  text: { flex: 1 },
  calendar: { alignItems: 'center' },
});
