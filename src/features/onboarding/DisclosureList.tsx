import { ListGroup, ListRow } from '@/components';
import { disclosureText } from '@/i18n/onboarding';

export function DisclosureList() {
  return (
    <ListGroup>
      <ListRow icon="tool" {...disclosureText.tool} />
      <ListRow icon="lock" {...disclosureText.funds} />
      <ListRow icon="alert-triangle" {...disclosureText.risk} />
    </ListGroup>
  );
}
