import { useRequestDeletion } from '@remote-drone/rest-contract/client';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { useAuth } from '@/context/AuthContext';
import { useKeepUser } from '@/hooks/useKeepUser';
import { useOnline } from '@/hooks/useOnline';
import { useTheme } from '@/hooks/useTheme';
import { formatDateTime } from '@/utils/format';
import { Section } from './Section';

export function DeletionSection(): ReactElement {
  const { colors } = useTheme();
  const { deletionRequestedAt } = useAuth().user;
  const online = useOnline();
  const [confirming, setConfirming] = useState(false);
  const request = useRequestDeletion({ mutation: { onSuccess: useKeepUser() } });

  if (deletionRequestedAt) {
    return (
      <Section title="Your data">
        <View role="alert" aria-live="polite">
          <Badge label="Request sent" tone="success" icon="check" />
        </View>
        <Text color={colors.textMuted}>
          {`You asked for deletion on ${formatDateTime(deletionRequestedAt)}. Your account works until the administrator of this service carries it out.`}
        </Text>
      </Section>
    );
  }

  return (
    <Section title="Your data" failure={request.error && `Not sent. ${request.error.message}`}>
      <Text color={colors.textMuted}>
        Ask the administrator of this service to delete your account and personal data.
      </Text>
      <Button
        compact
        label="Request data deletion"
        icon="trash-2"
        variant="secondary"
        disabled={!online}
        busy={request.isPending}
        onPress={() => setConfirming(true)}
      />
      <ConfirmDialog
        visible={confirming}
        title="Request data deletion?"
        message="Once the administrator has carried it out, your account and personal data cannot be brought back."
        confirmLabel="Send request"
        onCancel={() => setConfirming(false)}
        onConfirm={() => {
          setConfirming(false);
          request.mutate();
        }}
      />
    </Section>
  );
}
