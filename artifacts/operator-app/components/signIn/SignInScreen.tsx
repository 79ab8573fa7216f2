import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { usePageTitle } from '@/hooks/usePageTitle';
import { useSignIn } from '@/hooks/useSignIn';
import { useTheme } from '@/hooks/useTheme';
import { Hero } from './Hero';
import { SignInNotice } from './SignInNotice';

/** `refused`: the service ended the last sign-in, so the user did not expect to be here. */
export function SignInScreen({ refused }: { refused: boolean }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sideBySide = width > height;
  const { progress, signIn } = useSignIn();
  usePageTitle('Sign in');

  return (
    <ScrollView
      role="main"
      bounces={false}
      style={{ backgroundColor: colors.navy }}
      contentContainerStyle={[styles.page, sideBySide && styles.row]}
    >
      <Hero />
      <View
        style={[
          styles.sheet,
          sideBySide ? styles.sideSheet : styles.bottomSheet,
          {
            backgroundColor: colors.card,
            paddingBottom: insets.bottom + space.xxl,
            paddingRight: insets.right + space.xl,
          },
        ]}
      >
        <View style={styles.form}>
          <View style={styles.words}>
            <Text variant="heading">Welcome</Text>
            <Text color={colors.textMuted}>Use the account from your organisation.</Text>
          </View>
          <SignInNotice progress={progress} refused={refused} />
          <Button
            label="Sign in"
            icon="log-in"
            busy={progress.type === 'waiting' || progress.type === 'granted'}
            onPress={signIn}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  sheet: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.xxl,
    paddingLeft: space.xl,
    borderTopLeftRadius: radius.sheet,
  },
  bottomSheet: { borderTopRightRadius: radius.sheet },
  sideSheet: { width: '44%', maxWidth: 560, borderBottomLeftRadius: radius.sheet },
  form: { width: '100%', maxWidth: 380, gap: space.lg },
  words: { gap: space.xs, marginBottom: space.xs },
});
