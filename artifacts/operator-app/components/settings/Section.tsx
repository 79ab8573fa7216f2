import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  title: string;
  /** Why the last change in this section was not saved. */
  failure?: string | null;
  children: ReactNode;
}

export function Section({ title, failure, children }: Props): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="label" color={colors.textMuted}>
        {title}
      </Text>
      <Card style={styles.card}>
        {children}
        {failure ? (
          <Text role="alert" aria-live="polite" variant="label" color={tones.danger.text}>
            {failure}
          </Text>
        ) : null}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  card: { gap: space.md },
});
