import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { PageHeader } from '@/components/Headers';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useText } from '@/hooks/use-text';

import { DataActions } from './DataActions';
import { PrivateDomains } from './PrivateDomains';

const places = [
  { name: 'phone', icon: 'smartphone' },
  { name: 'server', icon: 'server' },
  { name: 'model', icon: 'cpu' },
  { name: 'voice', icon: 'volume-2' },
] as const;

export function PrivacyScreen(): ReactElement {
  const t = useText();
  return (
    <Screen header={<PageHeader title={t('privacy.title')} />}>
      {places.map(({ name, icon }) => (
        <Card key={name}>
          <Row gap="md">
            <IconTile icon={icon} />
            <Column grow>
              <Text role="heading" aria-level={2} weight="bold">
                {t(`privacy.${name}.title`)}
              </Text>
            </Column>
          </Row>
          <Text tone="muted">{t(`privacy.${name}.text`)}</Text>
        </Card>
      ))}
      <PrivateDomains />
      <DataActions />
    </Screen>
  );
}
