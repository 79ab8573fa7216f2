import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { usePageInsets } from '@/hooks/usePageInsets';
import { AccountSection } from './AccountSection';
import { DeletionSection } from './DeletionSection';
import { UnitsSection } from './UnitsSection';

const FORM_WIDTH = 680;

export function SettingsScreen(): ReactElement {
  const online = useOnline();
  const page = usePageInsets(FORM_WIDTH);
  return (
    <Screen>
      <Header title="Settings" />
      {!online && <Banner icon="wifi-off" message="Offline – settings are read-only" />}
      <ScrollView contentContainerStyle={[styles.content, page]}>
        <AccountSection />
        <UnitsSection />
        <DeletionSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.xl, paddingVertical: space.xl },
});
