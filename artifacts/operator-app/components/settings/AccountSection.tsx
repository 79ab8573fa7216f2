import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { useAuth } from '@/context/AuthContext';
import { useTheme } from '@/hooks/useTheme';
import { Section } from './Section';

const ROLES = { operator: 'Remote operator', supervisor: 'Supervisor (watch only)' };

export function AccountSection(): ReactElement {
  const { colors } = useTheme();
  const { user, signOut } = useAuth();
  const facts = { Organisation: user.orgName, Role: ROLES[user.role] };

  return (
    <Section title="Account">
      <View style={styles.person}>
        <View style={[styles.avatar, { backgroundColor: colors.navy }]}>
          <Icon name="user" size={24} color={colors.golden} />
        </View>
        <View style={styles.names}>
          <Text variant="title">{user.displayName}</Text>
          <Text color={colors.textMuted}>{user.email}</Text>
        </View>
      </View>
      {Object.entries(facts).map(([name, value]) => (
        <View key={name} style={[styles.fact, { borderColor: colors.well }]}>
          <Text color={colors.textMuted}>{name}</Text>
          <Text variant="label" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
      <Button
        compact
        label="Sign out"
        icon="log-out"
        variant="secondary"
        onPress={() => void signOut()}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  names: { flex: 1 },
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
  },
  value: { flex: 1, textAlign: 'right' },
});
