import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space, type Tone } from '@/constants/theme';
import type { SignInProgress } from '@/hooks/useSignIn';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  progress: SignInProgress;
  refused: boolean;
}

function noticeFor({ progress, refused }: Props): [Tone, IconName, string] | null {
  switch (progress.type) {
    case 'idle':
      return refused ? ['warning', 'clock', 'Your sign-in has ended. Sign in again.'] : null;
    case 'waiting':
      return ['info', 'external-link', 'Continue with your identity provider.'];
    case 'granted':
      return ['info', 'check', 'Signing you in…'];
    case 'cancelled':
      return ['warning', 'x-circle', 'Sign-in cancelled'];
    case 'failed':
      return ['danger', 'alert-triangle', progress.message];
  }
}

export function SignInNotice(props: Props): ReactElement | null {
  const { tones } = useTheme();
  const notice = noticeFor(props);
  if (!notice) return null;

  const [tone, icon, message] = notice;
  const { tint, border, text } = tones[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tint, borderColor: border }]}
    >
      <Icon name={icon} size={18} color={text} />
      <Text variant="label" color={text} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  message: { flex: 1 },
});
