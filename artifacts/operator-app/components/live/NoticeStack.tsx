import { setAudioModeAsync, useAudioPlayer, type AudioPlayer } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { useLink } from '@/context/LinkContext';
import { useOperator } from '@/hooks/useOperator';
import { noticesOf, type Notice } from './notices';

const ALARM_SOUND = require('@/assets/sounds/alarm.wav') as number;

export function NoticeStack(): ReactElement {
  const notices = useOperator(noticesOf);
  // Loaded ahead: when the link is lost, it can no longer be fetched.
  const siren = useAudioPlayer(ALARM_SOUND);

  useEffect(() => {
    // The operator is often on a call with the pilot, which an alarm must not interrupt.
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  }, []);

  return (
    <View style={styles.stack}>
      {notices.map((notice) => (
        <NoticeBanner key={notice.message} notice={notice} siren={siren} />
      ))}
    </View>
  );
}

function NoticeBanner({ notice, siren }: { notice: Notice; siren: AudioPlayer }): ReactElement {
  const link = useLink();
  const { message, detail, tone, icon, alarm, action } = notice;

  useEffect(() => {
    // iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(message);
    if (!alarm) return;
    void notificationAsync(NotificationFeedbackType.Error);
    void siren.seekTo(0);
    siren.play();
  }, [message, alarm, siren]);

  const actions = {
    dismiss: { label: 'Dismiss', onPress: () => link.dispatch({ type: 'outcomeDismissed' }) },
    reconnect: { label: 'Retry now', onPress: () => link.open() },
  };
  return (
    <Banner
      {...{ message, detail, tone, icon }}
      action={action && actions[action]}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  stack: { flexShrink: 1, gap: 1, overflow: 'hidden' },
  // As low as its words allow, to leave a small phone some map.
  banner: { minHeight: 0 },
});
