import { useQuery } from '@tanstack/react-query';

import { Card, EmptyState, QueryState, Text } from '@/components';
import { formatDateTime } from '@/lib/format-time';

import { callControlApi } from '../control-api';

type Mail = { to: string; subject: string; text: string; receivedAt: string };

export function MailSection() {
  const inbox = useQuery({
    queryKey: ['dev', 'mail'],
    queryFn: () => callControlApi<Mail[]>('/dev/mail'),
    refetchInterval: 2_000,
    gcTime: 0,
  });

  return (
    <QueryState
      query={inbox}
      isEmpty={(mails) => mails.length === 0}
      empty={
        <EmptyState icon="inbox" title="No mail yet" message="Codes and alerts appear here." />
      }
    >
      {(mails) =>
        mails.map((mail, index) => (
          <Card key={mails.length - index}>
            <Text variant="label" color="textSecondary">
              {mail.to} · {formatDateTime(mail.receivedAt)}
            </Text>
            <Text weight="semibold">{mail.subject}</Text>
            <Text selectable>{mail.text.trim()}</Text>
          </Card>
        ))
      }
    </QueryState>
  );
}
