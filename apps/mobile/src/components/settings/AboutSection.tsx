import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { ListRow, RowGroup, Section } from '../ui';

export function AboutSection(): ReactNode {
  return (
    <Section title="About">
      <RowGroup>
        <ListRow
          icon="booklet"
          label="Print Studio Journal"
          detail="This app is a personal notebook, not a production or certification system."
        />
        <ListRow
          icon="privacy"
          label="Private"
          detail="There is no account, and the app sends nothing anywhere. An iPhone's own backup includes your journal; Android's does not."
        />
        <ListRow icon="info" label="Version" value={Constants.expoConfig?.version} />
      </RowGroup>
    </Section>
  );
}
