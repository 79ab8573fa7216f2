import { useUpdateMe, type Units } from '@remote-drone/rest-contract/client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTH, radius, space } from '@/constants/theme';
import { useAuth } from '@/context/AuthContext';
import { useKeepUser } from '@/hooks/useKeepUser';
import { useOnline } from '@/hooks/useOnline';
import { useTheme } from '@/hooks/useTheme';
import { Section } from './Section';

const CHOICES: { units: Units; label: string; examples: string }[] = [
  { units: 'metric', label: 'Metric', examples: 'm, km, m/s' },
  { units: 'imperial', label: 'Imperial', examples: 'ft, mi, mph' },
];

export function UnitsSection(): ReactElement {
  const { colors, tones } = useTheme();
  const { user } = useAuth();
  const online = useOnline();
  const keepUser = useKeepUser();
  // One scope sends quick changes in order, so the last one tapped is the one that stays.
  const update = useUpdateMe({ mutation: { scope: { id: 'units' }, onSuccess: keepUser } });
  const chosen = update.isPending ? update.variables.data.units : user.units;

  return (
    <Section title="Units" failure={update.error && `Not saved. ${update.error.message}`}>
      <View role="radiogroup" aria-label="Units" style={styles.choices}>
        {CHOICES.map(({ units, label, examples }) => {
          const checked = units === chosen;
          const ink = online ? colors.text : colors.textMuted;
          return (
            <Touchable
              key={units}
              role="radio"
              aria-checked={checked}
              disabled={!online}
              onPress={() => update.mutate({ data: { units } })}
              style={[
                styles.choice,
                checked
                  ? { backgroundColor: tones.warning.tint, borderColor: colors.golden }
                  : { backgroundColor: colors.card, borderColor: colors.border },
              ]}
            >
              <View style={styles.words}>
                <Text variant="strong" color={ink}>
                  {label}
                </Text>
                <Text variant="detail" color={colors.textMuted}>
                  {examples}
                </Text>
              </View>
              <Icon
                name={checked ? 'check-circle' : 'circle'}
                color={checked ? ink : colors.textMuted}
              />
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  choice: {
    flexGrow: 1,
    flexBasis: 130,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: BORDER_WIDTH,
  },
  words: { flex: 1 },
});
