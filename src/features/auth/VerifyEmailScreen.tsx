import { DetailHeader, EmptyState, QueryState, Screen } from '@/components';
import { verifyEmailText } from '@/i18n/auth';
import { commonText } from '@/i18n/common';
import type { RootScreenProps } from '@/navigation/routes';
import { useMe } from '@/query/me';

import { VerifyEmailForm } from './VerifyEmailForm';

export function VerifyEmailScreen({ navigation }: RootScreenProps<'VerifyEmail'>) {
  const meQuery = useMe();

  return (
    <Screen header={<DetailHeader title={verifyEmailText.title} />}>
      <QueryState query={meQuery}>
        {({ email, emailVerified }) =>
          emailVerified ? (
            <EmptyState
              icon="check"
              tone="gain"
              title={verifyEmailText.verifiedHeading}
              message={verifyEmailText.verifiedMessage(email)}
              action={{
                label: commonText.done,
                variant: 'primary',
                onPress: () => navigation.goBack(),
              }}
            />
          ) : (
            <VerifyEmailForm email={email} />
          )
        }
      </QueryState>
    </Screen>
  );
}
